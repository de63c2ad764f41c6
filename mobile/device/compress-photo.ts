import type { PhotoShape } from '@warraq/domain/image-url';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { encodingsFor, planPhoto } from './photo-size';
import type { Encoding } from './photo-size';

async function save(
  context: ImageManipulatorContext,
  { format, quality }: Encoding,
): Promise<File> {
  const image = await context.renderAsync();
  try {
    const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format: saveFormat, compress: quality });
    return new File(uri);
  } finally {
    image.release();
  }
}

/** An upright copy that is quick to send, in the cache folder. */
export async function compressPhoto(photo: ImagePickerAsset, shape: PhotoShape): Promise<File> {
  const context = ImageManipulator.manipulate(photo.uri);
  // Rendering applies the EXIF rotation, which the picker's own width and height may ignore.
  const upright = await context.renderAsync();
  try {
    context.crop(planPhoto(upright, shape).crop);
    for (const encoding of encodingsFor(photo.mimeType)) {
      const file = await save(
        context.resize(planPhoto(upright, shape, encoding.side).size),
        encoding,
      );
      if (file.size <= encoding.mostBytes) return file;
      file.delete();
    }
    throw new Error('The photo is too large even at the lowest quality.');
  } finally {
    // A camera's bitmap takes about 50 MB, too much to leave to the garbage collector.
    context.release();
    upright.release();
  }
}
