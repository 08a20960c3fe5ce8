import { invalid } from '@chapter/domain/api/refusal';
import {
  MAX_PHOTO_MEGAPIXELS,
  PHOTO_SIDE,
  THUMBNAIL_SIDE,
  type PhotoSize,
} from '@chapter/domain/photos/photo';

export type Encoded = Record<PhotoSize, Buffer>;

export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

function unreadable(): never {
  throw invalid('photo', "That photo couldn't be read. Send a JPEG, PNG or WebP file");
}

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No upload is seen twice, so a cache would only hold memory.
  sharp.cache(false);
  // Whatever an upload claims to be, it never reaches the SVG, TIFF or HEIF decoders.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;

/** Upright JPEGs made from the pixels alone: the place, time and camera are left behind. */
export async function encodePhoto(upload: unknown): Promise<Encoded> {
  if (!Buffer.isBuffer(upload) || upload.length === 0) unreadable();
  const sharp = await (loading ??= loadSharp());

  // This reads only the header.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw invalid('photo', `Use a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels`);
  }

  const full = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .jpeg({ quality: 70 })
    .toBuffer();
  return { full, thumbnail };
}
