import type { PhotoShape } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageRef, SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { JPEG_QUALITIES, planPhoto } from './photo-size';

/** Android's JPEG turns a clear background black. A PNG keeps it, and the server makes it white. */
function encodingsFor({ mimeType }: ImagePickerAsset): SaveOptions[] {
  const jpegs = JPEG_QUALITIES.map((compress) => ({ format: SaveFormat.JPEG, compress }));
  const mayBeClear = mimeType === 'image/png' || mimeType === 'image/webp';
  return mayBeClear ? [{ format: SaveFormat.PNG }, ...jpegs] : jpegs;
}

async function saveWithinLimit(image: ImageRef, encodings: SaveOptions[]): Promise<File> {
  for (const encoding of encodings) {
    const { uri } = await image.saveAsync(encoding);
    const file = new File(uri);
    if (file.size <= limits.photoBytes) return file;
    file.delete();
  }
  throw new Error('The photo is too large even at the lowest quality.');
}

/** An upright copy within the photo limits, in the cache folder. */
export async function compressPhoto(photo: ImagePickerAsset, shape: PhotoShape): Promise<File> {
  const context = ImageManipulator.manipulate(photo.uri);
  // Rendering applies the EXIF rotation, which the picker's own width and height may ignore.
  const upright = await context.renderAsync();
  const { crop, size } = planPhoto(upright, shape);
  const resized = await context.crop(crop).resize(size).renderAsync();
  try {
    return await saveWithinLimit(resized, encodingsFor(photo));
  } finally {
    // A camera's bitmap takes about 50 MB, too much to leave to the garbage collector.
    [context, upright, resized].forEach((nativeObject) => nativeObject.release());
  }
}
