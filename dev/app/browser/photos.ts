import type { PhotoShape } from '@warraq/domain/image-url';
import type { Photos } from '@warraq/mobile/device/device';
import { encodingsFor, planPhoto } from '@warraq/mobile/device/photo-size';

import { chooseFile } from './choose-file';
import { previewKeys } from './preview-keys';

const keyOf = (name: string): string => previewKeys.photoPrefix + name;

async function toJpegDataUrl(file: File, shape: PhotoShape): Promise<string> {
  const upright = await createImageBitmap(file);
  for (const { side, quality, mostBytes } of encodingsFor()) {
    const { crop, size } = planPhoto(upright, shape, side);
    const kept = await createImageBitmap(
      upright,
      crop.originX,
      crop.originY,
      crop.width,
      crop.height,
    );
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(kept, 0, 0, size.width, size.height);
    const dataUrl = canvas.toDataURL('image/jpeg', quality);
    if (dataUrl.length <= mostBytes) return dataUrl;
  }
  throw new Error('The photo is too large even at the lowest quality.');
}

/** The file dialog plays both camera and library, and photos wait in localStorage. */
export const photos: Photos = {
  async pick(source, shape) {
    const denied = localStorage.getItem(previewKeys.cameraAndLocation) === 'denied';
    if (source === 'camera' && denied) return 'denied';

    const file = await chooseFile('image/*');
    if (!file) return 'cancelled';

    const name = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(keyOf(name), await toJpegDataUrl(file, shape));
    return { name };
  },

  recover: () => Promise.resolve(null),

  uriOf: (name) => localStorage.getItem(keyOf(name)) ?? '',

  async uploadPart(name) {
    const dataUrl = localStorage.getItem(keyOf(name));
    return dataUrl ? (await fetch(dataUrl)).blob() : null;
  },

  list: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(previewKeys.photoPrefix))
      .map((key) => key.slice(previewKeys.photoPrefix.length)),

  remove: (name) => localStorage.removeItem(keyOf(name)),
};
