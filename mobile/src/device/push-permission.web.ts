import type * as phone from './push-permission';

/** Honours a site setting that blocks notifications, and never prompts. Safari on iOS has none. */
export const readPushPermission: typeof phone.readPushPermission = () =>
  globalThis.Notification?.permission === 'denied' ? 'denied' : 'granted';
