import { ANSWER_HEADER } from '@warraq/domain/api';
import axios from 'axios';
import type { AxiosInstance, AxiosResponse } from 'axios';

import type { ConnectionStore } from '../../stores/connection';
import type { SessionStore } from '../../stores/session';
import { judgeAnswer } from './judge-answer';
import { noAnswerError } from './request-error';

const TIMEOUT_MS = 15_000;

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
      const failure = judgeAnswer({ session, connection }, tokenSentWith(response), {
        isFromWarraq: ANSWER_HEADER in response.headers,
        status: response.status,
        body: response.data,
        retryAfterSeconds: Number(response.headers['retry-after']) || null,
      });
      if (failure) throw failure;
      return response;
    },
    (error: unknown) => {
      if (!axios.isCancel(error)) connection.setState('offline');
      throw noAnswerError();
    },
  );

  return http;
}
