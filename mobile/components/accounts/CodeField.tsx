import { limits } from '@warraq/domain/limits';
import { toLatinDigits } from '@warraq/domain/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { useLocale } from '../../i18n/useLocale';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import type { CodeForm } from './step-forms';

const places = Array.from({ length: limits.smsCodeLength }, (_, place) => place);

interface CodeFieldProps {
  control: CodeForm['control'];
  /** The last digit has been typed, pasted or filled in from the SMS. */
  onComplete: () => void;
}

/** Six boxes under one unseen input, so that pasting and SMS autofill work. */
export function CodeField({ control, onComplete }: CodeFieldProps): ReactNode {
  const { t } = useLocale();
  const {
    field: { ref, value: code, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const error = useFieldError(fieldState.error);

  function type(text: string): void {
    const typed = toLatinDigits(text).replace(/\D/g, '');
    // What is typed or pasted after a refused code replaces it, with no six backspaces first.
    const startsOver =
      error !== undefined && code.length === places.length && typed.startsWith(code);
    const digits = typed.slice(startsOver ? code.length : 0).slice(0, places.length);
    if (digits === code) return;
    onChange(digits);
    if (digits.length === places.length) onComplete();
  }

  function boxClasses(place: number): string {
    if (error !== undefined) return 'border-red bg-page';
    if (place < code.length) return 'border-well bg-well';
    return place === code.length ? 'border-accent bg-page' : 'border-line bg-page';
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2" style={{ direction: 'ltr' }}>
        {places.map((place) => (
          <View
            key={place}
            aria-hidden
            className={`h-14 flex-1 items-center justify-center rounded-tile border-2 ${boxClasses(place)}`}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[place]}
            </Text>
          </View>
        ))}
        <TextInput
          ref={ref}
          aria-label={t('accounts.code.label')}
          value={code}
          onChangeText={type}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view that is wholly transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
