import sharp from 'sharp';
import type { Metadata, Sharp } from 'sharp';

export type ImageRefusal = 'image_unreadable' | 'image_too_many_pixels';

const MAX_SIDE = 12_000;
/** An A3 page scanned at 600 dots an inch. */
const MAX_PIXELS = 70_000_000;
/** A progressive image is unpacked whole, where others pass through a strip at a time. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000;

// No image is read twice, so a cache would only hold memory and open files.
sharp.cache(false);

function hasTooManyPixels({ width, height, isProgressive }: Metadata): boolean {
  const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS;
  return Math.max(width, height) > MAX_SIDE || width * height > maxPixels;
}

/** Runs `render` on an uploaded image, once its header shows that it fits in memory. */
export async function decodeImage<Result extends object>(
  path: string,
  render: (image: Sharp, metadata: Metadata) => Promise<Result>,
): Promise<Result | ImageRefusal> {
  try {
    // Many phones' cameras write JPEGs that decode well with a warning.
    const image = sharp(path, { failOn: 'error', limitInputPixels: false });
    const metadata = await image.metadata();
    if (hasTooManyPixels(metadata)) return 'image_too_many_pixels';
    return await render(image, metadata);
  } catch {
    return 'image_unreadable';
  }
}
