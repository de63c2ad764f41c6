import type { ErrorBody } from '@warraq/domain/api';
import type { ErrorCode } from '@warraq/domain/error-codes';
import { fieldErrorMessages } from '@warraq/domain/field-errors';
import type { FieldErrors } from '@warraq/domain/field-errors';
import { MEGABYTE } from '@warraq/domain/limits';

/** An answer that refuses the request. Throw it anywhere; the error handler sends it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.message);
  }
}

export function unauthorized(): Refusal {
  return new Refusal(401, { code: 'unauthorized', message: 'A valid session or key is needed.' });
}

export function notApproved(): Refusal {
  return new Refusal(403, { code: 'shop_not_approved', message: 'The shop is not approved.' });
}

export function notFound(subject: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `There is no such ${subject}.` });
}

export function conflict(code: ErrorCode, message: string, current?: unknown): Refusal {
  return new Refusal(409, { code, message, current });
}

export function tooLarge(subject: string, maxBytes: number): Refusal {
  const message = `A ${subject} is at most ${maxBytes / MEGABYTE} MB.`;
  return new Refusal(413, { code: 'too_large', message });
}

export function invalid(fields: FieldErrors): Refusal {
  const message = Object.entries(fields)
    .map(([path, code]) => `${path}: ${fieldErrorMessages[code]}.`)
    .join(' ');
  return new Refusal(422, { code: 'invalid', message, fields });
}

export function tooOften(code: ErrorCode, message: string, waitMs: number): Refusal {
  return new Refusal(429, { code, message }, { 'retry-after': String(Math.ceil(waitMs / 1000)) });
}

export function overloaded(): Refusal {
  const message = 'The server is too busy. Try again shortly.';
  return new Refusal(503, { code: 'overloaded', message }, { 'retry-after': '5' });
}
