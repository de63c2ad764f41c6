import type { FieldErrors } from './field-errors';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorBody<Current = unknown> {
  code: string;
  message: string;
  fields?: FieldErrors;
  /** The latest record, on a 409. */
  current?: Current;
}
