import { MEGABYTE } from '@warraq/domain/limits';
import axios from 'axios';
import type { AxiosAdapter, AxiosRequestConfig } from 'axios';

import { untilStalled } from './until-stalled';

const SEND_BUFFER_BYTES = MEGABYTE;
const SLOWEST_BYTES_PER_MS = 2;

/** An upload's progress counts the bytes given to the system, which may not have sent them yet. */
function msToEmptyBuffer(givenBytes: number): number {
  return Math.min(givenBytes, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
}

const sendUntilStalled: AxiosAdapter = ({ timeout: workMs = 0, ...config }) =>
  untilStalled(config.signal, (signal, reportProgress) =>
    axios.getAdapter(axios.defaults.adapter)({
      ...config,
      signal,
      timeout: 0,
      onUploadProgress(progress) {
        reportProgress(msToEmptyBuffer(progress.loaded) + workMs);
        config.onUploadProgress?.(progress);
      },
      onDownloadProgress: () => reportProgress(),
    }),
  );

/**
 * For a request or a reply that may be large: it ends for lack of progress, never for its length.
 * Its `timeout` is only what the server may take over the work.
 */
export const asTransfer: AxiosRequestConfig = { adapter: sendUntilStalled };
