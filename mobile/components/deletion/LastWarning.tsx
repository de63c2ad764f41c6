import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function LastWarning(): ReactNode {
  const { t } = useLocale();
  const { name } = useShop();
  return (
    <View className="items-center gap-1.5 px-2">
      <IconTile round icon="warning-outline" tone="red" size={56} />
      <Text variant="heading" numberOfLines={2} className="text-center">
        {name}
      </Text>
      <Text color="soft" className="text-center">
        {t('profile.deletion.lastWarning')}
      </Text>
    </View>
  );
}
