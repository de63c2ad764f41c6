import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export interface FormTextFieldProps<Typed extends FieldValues, Clean> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Typed, unknown, Clean>;
  /** A field that holds text. */
  name: Path<Typed>;
  /** Changes the text as it is typed. It must keep the length, or the caret would jump. */
  rewrite?: (typed: string) => string;
}

export function FormTextField<Typed extends FieldValues, Clean>({
  control,
  name,
  rewrite,
  ...props
}: FormTextFieldProps<Typed, Clean>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFieldError(fieldState.error);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(typed) => onChange(rewrite ? rewrite(typed) : typed)}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}
