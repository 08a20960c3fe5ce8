import type { TokenStore } from '../data/platform';

const KEY = 'chapter-recruitment.session';

/** A browser has no keychain. */
export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  remove: async () => localStorage.removeItem(KEY),
};
