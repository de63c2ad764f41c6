import { decodeImage } from '../images/decode-image';

export async function countImagePages(
  path: string,
): Promise<number | 'file_damaged' | 'image_too_many_pixels'> {
  // Shrinking it reads it to the end, which shows that it is whole.
  const shrunk = await decodeImage(path, (image) =>
    image.resize(500, 500, { fit: 'fill' }).raw().toBuffer(),
  );
  if (typeof shrunk !== 'string') return 1;
  return shrunk === 'image_unreadable' ? 'file_damaged' : shrunk;
}
