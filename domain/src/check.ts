import { ValidationError } from 'yup';

import { isFieldErrorCode } from './field-errors';
import type { FieldErrors } from './field-errors';

/** The part of a yup schema that `check` needs. */
export interface Checker<Value> {
  validateSync: (
    input: unknown,
    options: { abortEarly: boolean; disableStackTrace: boolean },
  ) => Value;
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldErrors };

/** The clean value, or the first error of each refused field. */
export function check<Value>(schema: Checker<Value>, input: unknown): Checked<Value> {
  try {
    return {
      ok: true,
      value: schema.validateSync(input, { abortEarly: false, disableStackTrace: true }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldErrors = {};
    for (const { path, message } of error.inner) {
      fields[path || 'body'] ??= isFieldErrorCode(message) ? message : 'invalid';
    }
    return { ok: false, fields };
  }
}
