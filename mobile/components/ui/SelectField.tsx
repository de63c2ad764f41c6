import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Field } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  /** Opens the sheet of choices. */
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={field.label}
        aria-valuetext={value ?? placeholder}
        onPress={() => onPress()}
        className={`min-h-[50px] flex-row items-center gap-2 rounded-tile border bg-page px-3.5 active:opacity-70 ${field.error === undefined ? 'border-line' : 'border-red'}`}
      >
        <Text
          variant="lead"
          color={value === undefined ? 'quiet' : 'ink'}
          numberOfLines={1}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Pressable>
    </Field>
  );
}
