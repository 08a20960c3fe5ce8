import sharp from 'sharp';

export const JPEG = { 'content-type': 'image/jpeg' };

export const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Gives the PNM as they now are. */
export const givePhoto = async (person, pnm, image = picture()) =>
  person.ok('PUT', `/pnms/${pnm.id}/photo`, await image.jpeg().toBuffer(), JPEG);
