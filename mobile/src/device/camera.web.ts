import type * as phone from './camera';

export const Viewfinder: typeof phone.Viewfinder = null;
