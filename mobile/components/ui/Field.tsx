import { use, useImperativeHandle, useRef } from 'react';
import type { ReactNode, Ref } from 'react';
import { Keyboard, View } from 'react-native';

import { RevealContext } from '../../contexts/reveal';
import { useLocale } from '../../i18n/useLocale';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  /** Gives way to the error. */
  hint?: string;
  error?: string;
  className?: string;
  /** Takes a form's `field.ref`, so that a refused field with no text input scrolls into view. */
  focusRef?: Ref<{ focus: () => void }>;
}

/** The label above any kind of input, and the hint or error beneath it. */
export function Field({
  label,
  optional = false,
  hint,
  error,
  className = '',
  focusRef,
  aside,
  children,
}: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const reveal = use(RevealContext);
  const view = useRef<View>(null);

  useImperativeHandle(focusRef, () => ({
    focus: () => {
      Keyboard.dismiss();
      reveal(view.current);
    },
  }));

  return (
    <View ref={view} className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" color="soft" className="shrink">
          {optional ? t('common.optional', { label }) : label}
        </Text>
        {aside}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
