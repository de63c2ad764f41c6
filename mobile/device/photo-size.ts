import type { PhotoShape } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';

/** About ten seconds of a weak link. */
const WANTED_BYTES = 250 * 1024;

const SIDES = [limits.photoSide, 1_200, 900];
const JPEG_QUALITIES = [0.75, 0.5];

export interface Encoding {
  format: 'jpeg' | 'png';
  side: number;
  quality: number;
  /** A larger file gives way to the next encoding. */
  mostBytes: number;
}

/** Best first. The last is held only to the server's limit. */
function stepsOf(format: Encoding['format'], qualities: number[]): Encoding[] {
  return SIDES.flatMap((side) => qualities.map((quality) => ({ format, side, quality }))).map(
    (step, index, { length }) => ({
      ...step,
      mostBytes: index < length - 1 ? WANTED_BYTES : limits.photoBytes,
    }),
  );
}

/** Android's JPEG turns a clear background black. A PNG keeps it, and the server makes it white. */
export function encodingsFor(mimeType?: string): Encoding[] {
  const mayBeClear = mimeType === 'image/png' || mimeType === 'image/webp';
  return [...(mayBeClear ? stepsOf('png', [1]) : []), ...stepsOf('jpeg', JPEG_QUALITIES)];
}

interface Size {
  width: number;
  height: number;
}

interface PhotoPlan {
  crop: Size & { originX: number; originY: number };
  size: Size;
}

/** Which part of an upright photo to keep, and at what size. A small photo is never enlarged. */
export function planPhoto(
  photo: Size,
  shape: PhotoShape,
  longSide: number = limits.photoSide,
): PhotoPlan {
  const shortSide = Math.min(photo.width, photo.height);
  const width = shape === 'square' ? shortSide : photo.width;
  const height = shape === 'square' ? shortSide : photo.height;

  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));

  return {
    crop: {
      originX: Math.floor((photo.width - width) / 2),
      originY: Math.floor((photo.height - height) / 2),
      width,
      height,
    },
    size: { width: scaled(width), height: scaled(height) },
  };
}
