import { isFieldErrorCode } from '@warraq/domain/field-errors';
import type { FieldError } from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';

/** The sentence for a field's error, whose message is a code. */
export function useFieldError(error: FieldError | undefined): string | undefined {
  const { t } = useLocale();
  if (!error) return undefined;
  return t(`errors.fields.${isFieldErrorCode(error.message) ? error.message : 'invalid'}`);
}
