import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { UploadPart } from '../../device/device';
import { asTransfer } from './transfer';

/** A file may wait its turn at the server before it is opened. */
const FILE_WORK_MS = 60_000;

export async function postFile<Reply>(
  http: AxiosInstance,
  path: string,
  file: UploadPart,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  const form = new FormData();
  form.append('file', file);
  const transfer = { ...asTransfer, timeout: FILE_WORK_MS, ...config };
  return (await http.postForm<Reply>(path, form, transfer)).data;
}
