import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from './FormTextField';
import type { FormTextFieldProps } from './FormTextField';

export function PhoneField<Typed extends FieldValues, Clean>(
  props: FormTextFieldProps<Typed, Clean>,
): ReactNode {
  return (
    <FormTextField ltr inputMode="tel" placeholder="07XX XXX XXXX" autoComplete="off" {...props} />
  );
}
