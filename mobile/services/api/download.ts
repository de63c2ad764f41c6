import type { Download, LocalFile } from '../../device/device';
import { expireSession } from '../../stores/session';
import type { Dependencies } from '../dependencies';
import { noAnswerError, RequestError } from './request-error';

export type DownloadRequest = Omit<Download, 'url' | 'token'> & { path: string };

/** A download goes straight to disk, past axios, so it repeats what the client does for a request. */
export async function downloadFile(
  { device, settings, session, connection }: Dependencies,
  { path, ...download }: DownloadRequest,
): Promise<LocalFile> {
  const token = session.getState().account?.token ?? '';
  const result = await device.files
    .download({ ...download, url: settings.serverUrl + path, token })
    .catch(() => null);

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
