import type { FieldErrorCode } from '@warraq/domain/field-errors';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { BareInput } from '../ui/BareInput';
import type { BareInputProps } from '../ui/BareInput';
import { FieldError } from '../ui/FieldError';

const BOX = { width: 92, height: 44 };

interface PricedRowProps extends BareInputProps {
  /** What a screen reader calls the price. */
  label: string;
  error: FieldErrorCode | undefined;
  children: ReactNode;
}

/** A row that ends in a box for its price. */
export function PricedRow({ label, error, children, ...input }: PricedRowProps): ReactNode {
  const { t } = useLocale();
  const scale = Math.max(1, Math.min(useWindowDimensions().fontScale, 1.5));
  const [focused, setFocused] = useState(false);
  const message = error && t(`errors.fields.${error}`);
  const usualBorder = focused ? 'border-accent' : 'border-line';

  return (
    <View className="px-3 py-1">
      <View className="flex-row items-center gap-2">
        {children}
        <View
          className={`flex-row items-center rounded-tile border bg-page px-2.5 ${error ? 'border-red' : usualBorder}`}
          style={{ width: BOX.width * scale, height: BOX.height * scale }}
        >
          <BareInput
            aria-label={label}
            accessibilityHint={message}
            inputMode="numeric"
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...input}
          />
        </View>
      </View>
      {message ? <FieldError message={message} /> : null}
    </View>
  );
}
