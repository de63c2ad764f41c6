import { formatAmount } from '@warraq/domain/amount';
import { cleanText, countCharacters } from '@warraq/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { leftToRight } from '../../i18n/left-to-right';
import { BareInput } from './BareInput';
import type { BareInputProps } from './BareInput';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends Omit<FieldProps, 'focusRef'>, BareInputProps {
  /** Shows a counter. Typing is not cut off, so pasted text loses nothing. */
  limit?: number;
  /** Sits inside the box, after the text. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  className,
  limit,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const usualBorder = focused ? 'border-accent' : 'border-line';

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      className={className}
      aside={limit !== undefined && <Counter text={input.value ?? ''} limit={limit} />}
    >
      <View
        className={`flex-row items-center gap-2 rounded-tile border bg-page px-3.5 ${error === undefined ? usualBorder : 'border-red'}`}
        style={input.ltr ? { direction: 'ltr' } : undefined}
      >
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix}
      </View>
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }): ReactNode {
  const length = countCharacters(cleanText(text));
  return (
    <Text variant="caption" color={length > limit ? 'red' : 'quiet'}>
      {leftToRight(`${formatAmount(length)} / ${formatAmount(limit)}`)}
    </Text>
  );
}
