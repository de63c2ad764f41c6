import type { ReactNode } from 'react';
import { View } from 'react-native';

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
}

/** The label above any kind of input, and the hint or error beneath it. */
export function Field({
  label,
  optional = false,
  hint,
  error,
  className = '',
  aside,
  children,
}: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  return (
    <View className={`gap-1.5 ${className}`}>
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
