import type { PhotoShape } from '@warraq/domain/image-url';
import type { AxiosInstance } from 'axios';

import type { UploadPart } from '../../device/device';
import { postFile } from './upload';

export async function uploadImage(
  http: AxiosInstance,
  photo: UploadPart,
  shape: PhotoShape,
  signal: AbortSignal,
): Promise<string> {
  const params = shape === 'square' ? { shape } : {};
  return (await postFile<{ url: string }>(http, '/images', photo, { params, signal })).url;
}
