import { isCancel } from 'axios';

import type { Download, LocalFile } from '../../device/device';
import type { Dependencies } from '../dependencies';
import { judgeAnswer } from './judge-answer';
import { noAnswerError } from './request-error';
import { untilStalled } from './until-stalled';

export type DownloadRequest = Omit<Download, 'url' | 'token'> & { path: string };

/** Goes straight to disk, past axios. If `signal` ends it, it rejects with a CanceledError. */
export async function downloadFile(
  deps: Dependencies,
  { path, ...download }: DownloadRequest,
): Promise<LocalFile> {
  const { device, settings, session, connection } = deps;
  const token = session.getState().account?.token ?? '';

  const result = await untilStalled(download.signal, (signal, reportProgress) =>
    device.files.download({
      ...download,
      url: settings.serverUrl + path,
      token,
      signal,
      onProgress(fraction) {
        reportProgress();
        download.onProgress(fraction);
      },
    }),
  ).catch((error: unknown) => {
    if (isCancel(error)) throw error;
    connection.setState('offline');
    throw noAnswerError();
  });

  if ('refusedWith' in result) {
    throw judgeAnswer(deps, token, { ...result, status: result.refusedWith }) ?? noAnswerError();
  }
  connection.setState('online');
  if (token !== session.getState().account?.token) {
    device.files.clearDownloads();
    throw noAnswerError();
  }
  return result;
}
