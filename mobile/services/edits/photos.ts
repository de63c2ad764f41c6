import type { PhotoShape } from '@warraq/domain/image-url';

import type { Edit } from '../../stores/edit';
import type { WithoutPhotos } from '../api/edits';
import { uploadImage } from '../api/images';
import { RequestError } from '../api/request-error';
import type { Dependencies } from '../dependencies';

// The server removes a photo that nothing uses after a day.
const REUSE_MS = 60 * 60_000;

/** Uploads an edit's photo, and gives the change that puts it on its record. */
type UploadPhoto = (
  edit: Extract<Edit, { action: 'photo' }>,
  signal: AbortSignal,
) => Promise<WithoutPhotos<Edit>>;

export function createPhotoUploader({ device, http }: Dependencies): UploadPhoto {
  // An edit that is retried after its photo got through does not send the photo again.
  const uploaded = new Map<string, { url: string; at: number }>();

  async function urlOf(photo: string, shape: PhotoShape, signal: AbortSignal): Promise<string> {
    const earlier = uploaded.get(photo);
    if (earlier && Date.now() - earlier.at < REUSE_MS) return earlier.url;
    const part = await device.photos.uploadPart(photo);
    if (!part) {
      throw new RequestError(422, {
        code: 'invalid',
        message: 'The photo is no longer on the phone',
        fields: { file: 'image_missing' },
      });
    }
    const url = await uploadImage(http, part, shape, signal);
    uploaded.set(photo, { url, at: Date.now() });
    return url;
  }

  return async (edit, signal) => {
    if (edit.resource === 'shop') {
      const logoUrl = await urlOf(edit.photo, 'square', signal);
      return { resource: 'shop', action: 'change', changes: { logoUrl } };
    }
    const imageUrl = await urlOf(edit.photo, 'original', signal);
    return { resource: 'products', action: 'change', id: edit.id, changes: { imageUrl } };
  };
}

/** Call it only while no editor is open, since one may hold a photo that is not queued yet. */
export function removeUnqueuedPhotos({ device, queue }: Dependencies): void {
  const queued = queue
    .getState()
    .entries.flatMap(({ edit }) => ('photo' in edit ? [edit.photo] : []));
  for (const photo of device.photos.list()) {
    if (!queued.includes(photo)) device.photos.remove(photo);
  }
}
