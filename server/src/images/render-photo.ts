import type { PhotoShape } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';
import sharp from 'sharp';
import type { Metadata, ResizeOptions, Sharp } from 'sharp';

import { decodeImage } from './decode-image';
import type { ImageRefusal } from './decode-image';

export interface RenderedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

/** Fills a list's square tile on a screen with three pixels to the point. */
const THUMBNAIL_SIDE = 240;
const QUALITY = 80;
const QUALITY_STEP = 20;

function sizeFor(shape: PhotoShape, { width, height }: Metadata): ResizeOptions {
  if (shape === 'square') {
    const side = Math.min(width, height, limits.photoSide);
    return { width: side, height: side, fit: 'cover' };
  }
  const side = limits.photoSide;
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

async function encodeWithinLimit(image: Sharp, quality: number): Promise<Buffer> {
  const bytes = await image.jpeg({ quality }).toBuffer();
  if (bytes.length <= limits.photoBytes) return bytes;
  return encodeWithinLimit(image, quality - QUALITY_STEP);
}

/** Upright JPEGs made from the pixels alone, so that no location or camera detail is kept. */
export function renderPhoto(
  path: string,
  shape: PhotoShape,
): Promise<RenderedPhoto | ImageRefusal> {
  return decodeImage(path, async (image, metadata) => {
    const fitted = image
      .autoOrient()
      .resize(sizeFor(shape, metadata))
      .flatten({ background: 'white' });
    const full = await encodeWithinLimit(fitted, QUALITY);
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'outside', withoutEnlargement: true })
      .jpeg({ quality: QUALITY })
      .toBuffer();
    return { full, thumbnail };
  });
}
