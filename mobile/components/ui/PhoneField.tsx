import { toLatinDigits } from '@warraq/domain/text';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';
import { FormTextField } from './FormTextField';
import type { FormTextFieldProps } from './FormTextField';

export function PhoneField<Typed extends FieldValues, Clean>(
  props: FormTextFieldProps<Typed, Clean>,
): ReactNode {
  const { t } = useLocale();
  return (
    <FormTextField
      ltr
      inputMode="tel"
      placeholder="07XX XXX XXXX"
      autoComplete="off"
      // Groups of Arabic digits show in reverse order, even in a left-to-right input.
      rewrite={toLatinDigits}
      // iOS's phone pad has no enter key, and the button that stands in for it is named in English.
      inputAccessoryViewButtonLabel={props.enterKeyHint && t('common.continue')}
      {...props}
    />
  );
}
