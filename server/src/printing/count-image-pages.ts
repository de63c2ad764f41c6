import sharp from 'sharp';

/** Above any phone's camera. The shop's phone could not open a larger picture. */
const MAX_PIXELS = 250_000_000;

// A cached picture would keep its deleted file open.
sharp.cache(false);

/** A picture is one page, so only its header is read. */
export async function countImagePages(
  path: string,
): Promise<number | 'file_damaged' | 'image_too_many_pixels'> {
  try {
    const picture = sharp(path, { failOn: 'none', limitInputPixels: false });
    const { width, height } = await picture.metadata();
    return width * height > MAX_PIXELS ? 'image_too_many_pixels' : 1;
  } catch {
    return 'file_damaged';
  }
}
