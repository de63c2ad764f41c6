import { isRequestError } from './request-error';

/** With no answer, or a fault on the way back, the server may still have done what was asked. */
export function mayHaveSucceeded(error: unknown): boolean {
  return isRequestError(error) && (error.status === null || error.status >= 500);
}
