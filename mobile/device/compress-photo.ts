import { limits } from '@warraq/domain/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoShape } from './device';
import { JPEG_QUALITIES, planPhoto } from './photo-size';

async function saveWithinLimit(image: ImageRef): Promise<File> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size <= limits.photoBytes) return file;
    file.delete();
  }
  throw new Error('The photo is too large even at the lowest quality.');
}

/** An upright JPEG within the photo limits, in the cache folder. */
export async function compressPhoto(uri: string, shape: PhotoShape): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Rendering applies the EXIF rotation, which the picker's own width and height may ignore.
  const upright = await context.renderAsync();
  const { crop, size } = planPhoto(upright, shape);
  const resized = await context.crop(crop).resize(size).renderAsync();
  try {
    return await saveWithinLimit(resized);
  } finally {
    // A camera's bitmap takes about 50 MB, too much to leave to the garbage collector.
    [context, upright, resized].forEach((nativeObject) => nativeObject.release());
  }
}
