import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field } from './Field';
import type { FieldProps } from './Field';
import { Text } from './Text';

interface ChoiceGridProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Also called for the choice already made, so that an optional one can be cleared. */
  onChange: (value: Value) => void;
  columns?: number;
}

export function ChoiceGrid<Value extends string | number>({
  options,
  value,
  onChange,
  columns = 2,
  ...field
}: ChoiceGridProps<Value>): ReactNode {
  const idleBorder = field.error === undefined ? 'border-line' : 'border-red';
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="-m-1 flex-row flex-wrap">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <View
              key={option.value}
              className="p-1"
              style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
            >
              <Pressable
                role="radio"
                aria-checked={chosen}
                onPress={() => onChange(option.value)}
                className={`min-h-11 grow justify-center rounded-tile border px-1 py-1 active:opacity-70 ${chosen ? 'border-violet bg-violet-tint' : idleBorder}`}
              >
                <Text variant="label" color={chosen ? 'violet' : 'soft'} className="text-center">
                  {option.label}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}
