import type { PhotoShape } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';

/** Tried in turn until the photo fits its limit. */
export const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];

interface Size {
  width: number;
  height: number;
}

interface PhotoPlan {
  crop: Size & { originX: number; originY: number };
  size: Size;
}

/** Which part of an upright photo to keep, and at what size. A small photo is never enlarged. */
export function planPhoto(photo: Size, shape: PhotoShape): PhotoPlan {
  const shortSide = Math.min(photo.width, photo.height);
  const width = shape === 'square' ? shortSide : photo.width;
  const height = shape === 'square' ? shortSide : photo.height;

  const scale = Math.min(1, limits.photoSide / Math.max(width, height));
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
