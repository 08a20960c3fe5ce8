import type * as phone from './open-url';

export const openUrl: typeof phone.openUrl = async (url) => {
  // A call or an email opened in a new tab would leave that tab blank.
  window.open(url, /^https?:/.test(url) ? '_blank' : '_self', 'noopener');
};

export const openSettings: typeof phone.openSettings = null;
