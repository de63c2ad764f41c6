import type { ErrorBody } from '@warraq/domain/api';
import axios from 'axios';
import type { AxiosInstance, AxiosResponse } from 'axios';

import type { ConnectionStore } from '../../stores/connection';
import { expireSession } from '../../stores/session';
import type { SessionStore } from '../../stores/session';
import { numberEdits } from './number-edits';
import { noAnswerError, RequestError } from './request-error';

const TIMEOUT_MS = 15_000;

/** For a photo, a spreadsheet or a whole menu on a weak network. */
export const TRANSFER_TIMEOUT_MS = 180_000;

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function refusalOf({ status, data, headers }: AxiosResponse<unknown>): RequestError {
  const body: ErrorBody = isErrorBody(data)
    ? data
    : { code: 'internal', message: `HTTP ${status}` };
  return new RequestError(status, body, Number(headers['retry-after']) || null);
}

function tokenSentWith({ config }: AxiosResponse): string | undefined {
  const header = config.headers.Authorization;
  return typeof header === 'string' ? header.replace('Bearer ', '') : undefined;
}

export function createClient(
  serverUrl: string,
  session: SessionStore,
  connection: ConnectionStore,
): AxiosInstance {
  const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });

  http.interceptors.request.use(
    (config) => {
      const { account } = session.getState();
      if (account) config.headers.setAuthorization(`Bearer ${account.token}`);
      return config;
    },
    null,
    // So that a request carries the token of the account that made it, not of a later one.
    { synchronous: true },
  );

  http.interceptors.response.use(
    (response) => {
      connection.setState('online');
      const token = tokenSentWith(response);
      const { account } = session.getState();
      const isForAnotherAccount = token && account && token !== account.token;
      if (isForAnotherAccount) throw noAnswerError();
      if (response.status === 401) expireSession(session, token);
      if (response.status >= 300) throw refusalOf(response);
      return response;
    },
    (error: unknown) => {
      if (!axios.isCancel(error)) connection.setState('offline');
      throw noAnswerError();
    },
  );

  numberEdits(http);
  return http;
}
