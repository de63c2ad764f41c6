import type { ErrorBody } from '@warraq/domain/api';

import type { ConnectionStore } from '../../stores/connection';
import { expireSession } from '../../stores/session';
import type { SessionStore } from '../../stores/session';
import { noAnswerError, RequestError } from './request-error';

/** What came back for a request, an upload or a download. */
interface Answer {
  isFromWarraq: boolean;
  status: number;
  body?: unknown;
  retryAfterSeconds?: number | null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/**
 * Updates the connection and the session, and gives the failure, or null for a success. Whatever
 * a proxy or a Wi-Fi portal says in the server's place counts as no answer at all.
 */
export function judgeAnswer(
  { session, connection }: { session: SessionStore; connection: ConnectionStore },
  sentToken: string | undefined,
  { isFromWarraq, status, body, retryAfterSeconds }: Answer,
): RequestError | null {
  connection.setState(isFromWarraq && status !== 503 ? 'online' : 'offline');

  const { account } = session.getState();
  const isForAnotherAccount = sentToken && account && sentToken !== account.token;
  if (!isFromWarraq || isForAnotherAccount) return noAnswerError();

  if (status < 300) return null;
  if (status === 401) expireSession(session, sentToken);
  const refusal: ErrorBody = isErrorBody(body)
    ? body
    : { code: 'internal', message: `HTTP ${status}` };
  return new RequestError(status, refusal, retryAfterSeconds);
}
