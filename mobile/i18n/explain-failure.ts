import { isFieldErrorCode } from '@warraq/domain/field-errors';

import { isRequestError } from '../services/api/request-error';
import type { FailureCode } from '../services/api/request-error';
import type { Formatters } from './formatters';
import type { MessageKey, Translate } from './translate';

const messagesByCode = new Map<FailureCode, MessageKey>([
  ['deleted', 'errors.missing'],
  ['section_not_empty', 'errors.sectionNotEmpty'],
  ['sms_ceiling', 'errors.smsPaused'],
  ['sms_refused', 'errors.smsRefused'],
  ['sms_unavailable', 'errors.smsUnavailable'],
]);

const messagesByStatus: Record<number, MessageKey> = {
  401: 'errors.signedOut',
  403: 'errors.notApproved',
  404: 'errors.missing',
  409: 'errors.conflict',
  413: 'errors.tooLarge',
  422: 'errors.invalid',
  429: 'errors.tooOften',
};

export function explainFailure(error: unknown, t: Translate, format: Formatters): string {
  if (!isRequestError(error)) return t('errors.unexpected');
  if (error.status === null) return t('errors.noAnswer');

  const fieldError = Object.values(error.fields).find(isFieldErrorCode);
  if (fieldError) return t(`errors.fields.${fieldError}`);

  const message = messagesByCode.get(error.code) ?? messagesByStatus[error.status];
  // Rounded up to a minute, so that trying again at the time named works.
  const wait = format.wait(Math.ceil((error.retryAfterSeconds ?? 1) / 60) * 60);
  return t(message ?? 'errors.unexpected', { wait });
}
