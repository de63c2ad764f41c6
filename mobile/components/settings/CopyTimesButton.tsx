import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CopyTimesButtonProps {
  dayName: string;
  /** Absent while there is nothing to copy. */
  onPress: (() => void) | undefined;
}

export function CopyTimesButton({ dayName, onPress }: CopyTimesButtonProps): ReactNode {
  const { t } = useLocale();
  const color = onPress ? 'action' : 'quiet';
  return (
    <Pressable
      role="button"
      aria-label={`${dayName}: ${t('settings.hours.copy')}`}
      disabled={!onPress}
      onPress={onPress}
      className="w-[52px] items-center justify-center active:opacity-60"
    >
      <Icon name="copy-outline" size={16} color={color} />
      <Text variant="tiny" color={color} maxFontSizeMultiplier={1.15} className="text-center">
        {t('settings.hours.copy')}
      </Text>
    </Pressable>
  );
}
