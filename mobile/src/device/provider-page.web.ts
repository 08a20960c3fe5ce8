import type * as phone from './provider-page';

export const returnTo: typeof phone.returnTo = 'web';

/** The page leaves, and the code comes back in the address of a new one. */
export const visitProvider: typeof phone.visitProvider = async (url) => {
  window.location.assign(url);
  return null;
};
