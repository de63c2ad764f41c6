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

/** Each try at a queued edit carries a higher number than the session's last. */
export const EDIT_NUMBER_HEADER = 'x-edit-number';
