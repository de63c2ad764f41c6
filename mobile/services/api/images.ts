import type { AxiosInstance } from 'axios';

import type { PhotoShape, UploadPart } from '../../device/device';
import { postFile } from './upload';

export async function uploadImage(
  http: AxiosInstance,
  photo: UploadPart,
  shape: PhotoShape,
): Promise<string> {
  const params = shape === 'square' ? { shape } : {};
  return (await postFile<{ url: string }>(http, '/images', photo, { params })).url;
}
