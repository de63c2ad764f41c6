import type { ErrorBody } from '@warraq/domain/api';
import type { ErrorCode } from '@warraq/domain/error-codes';
import type { FieldErrors } from '@warraq/domain/field-errors';

export type FailureCode = ErrorCode | 'no_answer';

/** What every failed request rejects with. */
export class RequestError<Current = unknown> extends Error {
  /** Null when the server gave no answer. */
  readonly status: number | null;
  readonly code: FailureCode;
  readonly fields: FieldErrors;
  /** The latest record, on a 409. */
  readonly current: Current | undefined;
  readonly retryAfterSeconds: number | null;

  constructor(
    status: number | null,
    body: Omit<ErrorBody<Current>, 'code'> & { code: FailureCode },
    retryAfterSeconds: number | null = null,
  ) {
    super(body.message);
    this.name = 'RequestError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.current = body.current;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isRequestError<Current = unknown>(error: unknown): error is RequestError<Current> {
  return error instanceof RequestError;
}

export function noAnswerError(): RequestError {
  return new RequestError(null, { code: 'no_answer', message: 'The server did not answer' });
}

export function hasCode(error: unknown, code: FailureCode): boolean {
  return isRequestError(error) && error.code === code;
}

/** No answer, or a server fault: what was asked may have been done, and asking again may work. */
export function isUnsettled(error: unknown): boolean {
  return isRequestError(error) && (error.status === null || error.status >= 500);
}
