import type { PhotoShape } from '@warraq/domain/image-url';

import { uploadImage } from '../api/images';
import { noAnswerError, RequestError } from '../api/request-error';
import type { Dependencies } from '../dependencies';

// The server removes a photo that nothing uses after a day.
const REUSE_MS = 60 * 60_000;

/** Takes the name of a photo on the phone, and gives its path on the server. */
export type UploadPhoto = (photo: string, shape: PhotoShape) => Promise<string>;

export function createPhotoUploader({ device, http, session }: Dependencies): UploadPhoto {
  const { account } = session.getState();
  // An edit that is retried after its photo got through does not send the photo again.
  let last: { photo: string; url: string; sentAt: number } | undefined;

  return async (photo, shape) => {
    if (last?.photo === photo && Date.now() - last.sentAt < REUSE_MS) return last.url;
    const part = await device.photos.uploadPart(photo);
    if (session.getState().account !== account) throw noAnswerError();
    if (!part) {
      throw new RequestError(422, {
        code: 'invalid',
        message: 'The photo is no longer on the phone',
        fields: { file: 'image_missing' },
      });
    }
    last = { photo, url: await uploadImage(http, part, shape), sentAt: Date.now() };
    return last.url;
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
