import type { Settings } from '../settings';

/** Gives the text to print. */
export function resetPassword(_settings: Settings, email: string): Promise<string> {
  return Promise.reject(new Error(`No reset link can be made for ${email}`));
}
