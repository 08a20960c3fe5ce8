import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../data/platform';

const KEY = 'session';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, options),
  remove: () => SecureStore.deleteItemAsync(KEY, options),
};
