/** The longest side of a stored photo. The app shrinks a photo to this before sending it. */
export const PHOTO_SIDE = 1024;
/** Sharp in the face grid, and small enough to keep one for every PNM on a phone. */
export const THUMBNAIL_SIDE = 240;

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const STORED = '/photos/';

/** Each upload gets a new id, so what lies at a photo's URL never changes. */
export const photoUrlOf = (photoId: string): string => STORED + photoId;

export const photoIdOf = (photoUrl: string): string => photoUrl.slice(STORED.length);
