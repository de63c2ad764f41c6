import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';
import { FormTextField } from './FormTextField';
import type { FormTextFieldProps } from './FormTextField';
import { Text } from './Text';

/** Holds dinars as typed. The schema reads separators and Arabic digits. */
export function AmountField<Typed extends FieldValues, Clean>(
  props: FormTextFieldProps<Typed, Clean>,
): ReactNode {
  const { t } = useLocale();
  return (
    <FormTextField
      inputMode="numeric"
      suffix={
        <Text variant="caption" color="quiet">
          {t('common.currency')}
        </Text>
      }
      {...props}
    />
  );
}
