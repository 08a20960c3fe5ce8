import type * as phone from './discard-copy';

export const discardCopy: typeof phone.discardCopy = (uri) => URL.revokeObjectURL(uri);
