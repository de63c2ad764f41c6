import { isFieldErrorCode } from '@warraq/domain/field-errors';

import { isRequestError } from '../services/api/request-error';
import type { Formatters } from './formatters';
import type { MessageKey, Translate } from './translate';

const messagesByStatus: Record<number, MessageKey> = {
  401: 'errors.signedOut',
  403: 'errors.notApproved',
  404: 'errors.missing',
  409: 'errors.conflict',
  413: 'errors.tooLarge',
  422: 'errors.invalid',
};

export function explainFailure(error: unknown, t: Translate, format: Formatters): string {
  if (!isRequestError(error)) return t('errors.unexpected');
  if (error.status === null) return t('errors.noAnswer');

  const fieldError = Object.values(error.fields).find(isFieldErrorCode);
  if (fieldError) return t(`errors.fields.${fieldError}`);

  if (error.status === 429) {
    // Rounded up, so that trying again at the time named works.
    const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return t('errors.tooOften', { wait: format.wait(minutes * 60) });
  }
  return t(messagesByStatus[error.status] ?? 'errors.unexpected');
}
