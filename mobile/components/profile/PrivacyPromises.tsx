import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const promises = ['noAds', 'noTracking', 'noSale'] as const;

export function PrivacyPromises(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-4 overflow-hidden rounded-card bg-hero p-5">
      <View className="absolute -end-10 -top-16 h-48 w-48 rounded-full bg-on-hero/5" />
      <View className="flex-1 gap-2">
        {promises.map((promise) => (
          <View key={promise} className="flex-row items-center gap-2">
            <Icon name="checkmark-circle" color="accent" />
            <Text variant="subheading" color="on-hero" className="flex-1">
              {t(`profile.privacy.promises.${promise}`)}
            </Text>
          </View>
        ))}
      </View>
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-on-hero/15">
        <Icon name="shield-checkmark" size={38} color="on-hero" />
      </View>
    </View>
  );
}
