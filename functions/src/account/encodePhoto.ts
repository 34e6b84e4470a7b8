import { PHOTO_EDGES, PHOTO_MAX_PIXELS, Refusal } from '@bahane/domain';
import { limitAsync } from 'es-toolkit';
import type { EncodedPhoto } from './collections';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const WEBP_QUALITY = 72;
/** An instance has one processor, so more would only take more memory. */
const PHOTOS_AT_ONCE = 1;

async function encodeSizes(base64: string): Promise<EncodedPhoto> {
  // Loaded on first use: most calls, and so most cold starts, have no photo.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const image = sharp(Buffer.from(base64, 'base64'), { limitInputPixels: PHOTO_MAX_PIXELS });
    if (!PHOTO_FORMATS.includes((await image.metadata()).format)) throw new Error('Not a photo');
    const encode = (edge: number) =>
      image
        .clone()
        .autoOrient()
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: WEBP_QUALITY })
        .flatten()
        .toBuffer();
    return { full: await encode(PHOTO_EDGES.full), thumb: await encode(PHOTO_EDGES.thumb) };
  } catch {
    throw new Refusal('not-a-photo');
  }
}

/** Re-encodes an upload in each size, which also drops its metadata, GPS position included. */
export const encodePhoto = limitAsync(encodeSizes, PHOTOS_AT_ONCE);
