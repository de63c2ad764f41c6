import type { PhotoShape } from '@warraq/domain/image-url';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { compressPhoto } from './compress-photo';
import type { Photos } from './device';

// The system purges the cache folder, so waiting photos live in the documents folder.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (name: string): File => new File(folder(), name);

async function keep(original: ImagePicker.ImagePickerAsset, shape: PhotoShape): Promise<string> {
  const compressed = await compressPhoto(original, shape);
  const name = randomUUID() + compressed.extension;
  folder().create({ idempotent: true });
  await compressed.move(fileOf(name));
  return name;
}

export const photos: Photos = {
  async pick(source, shape) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera') {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return 'denied';
    }

    const launch =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    // iOS always edits to a square, so only a square photo gets the editor.
    const picked = await launch({
      mediaTypes: 'images',
      allowsEditing: shape === 'square',
      aspect: [1, 1],
    });
    const original = picked.assets?.[0];
    return original ? { name: await keep(original, shape) } : 'cancelled';
  },

  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    const original = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
    return original ? keep(original, 'original') : null;
  },

  uriOf: (name) => fileOf(name).uri,

  uploadPart(name) {
    const { exists, uri } = fileOf(name);
    const type = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
    return Promise.resolve(exists ? { uri, name, type } : null);
  },

  list() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => file.name);
  },

  remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};
