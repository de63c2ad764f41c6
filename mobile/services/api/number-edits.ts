import { EDIT_NUMBER_HEADER } from '@warraq/domain/api';
import type { AxiosInstance } from 'axios';

import { isRequestError } from './request-error';

const QUEUED_EDIT = /^(put|patch|delete) \/(shop|sections|products)\b/;

/**
 * A request that timed out can still reach the server, after a later edit to the same field.
 * Numbers let the server refuse it. Starting from the clock keeps them rising across restarts.
 */
export function numberEdits(http: AxiosInstance): void {
  let lastNumber = Date.now();

  http.interceptors.request.use(
    (config) => {
      if (!QUEUED_EDIT.test([config.method, config.url].join(' '))) return config;
      lastNumber += 1;
      config.headers.set(EDIT_NUMBER_HEADER, lastNumber);
      return config;
    },
    null,
    { synchronous: true },
  );

  // If the phone's clock was set back, the retry goes on from the server's number.
  http.interceptors.response.use(null, (error: unknown) => {
    if (isRequestError<number>(error) && error.code === 'edit_overtaken') {
      lastNumber = Math.max(lastNumber, error.current ?? 0);
    }
    throw error;
  });
}
