import type * as phone from './offline-copy';

export const keepAppOffline: typeof phone.keepAppOffline = () => {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // After load, so that fetching the rare screens doesn't slow the first one.
  addEventListener('load', () => {
    navigator.serviceWorker
      .register(`${process.env.EXPO_BASE_URL}/sw.js`)
      .catch((error: unknown) => console.warn('This browser keeps no offline copy', error));
  });
};
