import type * as phone from './network';

// NetInfo's web build listens to `navigator.connection` where it exists, and misses these events.
export const watchNetwork: typeof phone.watchNetwork = (onChange) => {
  window.addEventListener('online', () => onChange(true));
  window.addEventListener('offline', () => onChange(false));
};

export const watchForeground: typeof phone.watchForeground = (onChange) => {
  document.addEventListener('visibilitychange', () => onChange(!document.hidden));
};
