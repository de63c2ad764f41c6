import type { ErrorCode } from './error-codes';
import type { FieldErrors } from './field-errors';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorBody<Current = unknown> {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  /** The latest record, on a 409. */
  current?: Current;
}

/** On every answer of the server's, so that a proxy's or a portal's is never taken for one. */
export const ANSWER_HEADER = 'x-warraq';

/** Every try at one queued edit carries the same id, and the server carries it out once. */
export const EDIT_ID_HEADER = 'x-edit-id';

/** Each try at a queued edit carries a higher number than the session's last. */
export const EDIT_NUMBER_HEADER = 'x-edit-number';
