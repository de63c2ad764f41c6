import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

/** Marks what has an edit that the server has yet to take. It fits across a row's photo. */
export function WaitingMark(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="rounded-full border border-card bg-amber-tint px-1.5 py-px">
      <Text variant="tiny" color="amber" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t('menu.waiting')}
      </Text>
    </View>
  );
}
