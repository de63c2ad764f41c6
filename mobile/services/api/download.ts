import { CanceledError } from 'axios';

import type { Download, LocalFile } from '../../device/device';
import { expireSession } from '../../stores/session';
import type { Dependencies } from '../dependencies';
import { noAnswerError, RequestError } from './request-error';
import { untilStalled } from './until-stalled';

export type DownloadRequest = Omit<Download, 'url' | 'token'> & {
  path: string;
  signal?: AbortSignal;
};

const STALL_MS = 30_000;

/** A download goes straight to disk, past axios, so it repeats what the client does for a request. */
export async function downloadFile(
  { device, settings, session, connection }: Dependencies,
  { path, signal: cancel, ...download }: DownloadRequest,
): Promise<LocalFile> {
  const token = session.getState().account?.token ?? '';
  const result = await untilStalled({ stallMs: STALL_MS, cancel }, (signal, reportProgress) => {
    function onProgress(fraction: number): void {
      reportProgress();
      download.onProgress(fraction);
    }
    const request = { ...download, url: settings.serverUrl + path, token, signal, onProgress };
    return device.files.download(request);
  }).catch(() => null);

  if (cancel?.aborted) throw new CanceledError();
  connection.setState(result ? 'online' : 'offline');
  if (!result) throw noAnswerError();
  if (token !== session.getState().account?.token) {
    device.files.clearDownloads();
    throw noAnswerError();
  }
  if ('refusedWith' in result) {
    const status = result.refusedWith;
    if (status === 401) expireSession(session, token);
    const code = status === 404 ? 'not_found' : 'internal';
    throw new RequestError(status, { code, message: `HTTP ${status}` });
  }
  return result;
}
