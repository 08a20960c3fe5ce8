import type * as phone from './server-url';

/** The backend serves the web build, so it is at the page's own origin. */
export const serverUrl: typeof phone.serverUrl = window.location.origin;
