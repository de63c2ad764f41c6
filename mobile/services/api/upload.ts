import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { UploadPart } from '../../device/device';
import { TRANSFER_TIMEOUT_MS } from './client';

export async function postFile<Reply>(
  http: AxiosInstance,
  path: string,
  file: UploadPart,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  const form = new FormData();
  form.append('file', file);
  return (await http.postForm<Reply>(path, form, { timeout: TRANSFER_TIMEOUT_MS, ...config })).data;
}
