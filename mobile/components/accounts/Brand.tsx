import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import mark from '../../assets/mark.png';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export function Brand(): ReactNode {
  const { t } = useLocale();
  const markSize = useIsNarrow() ? 60 : 108;
  return (
    <View className="grow items-center justify-center py-1">
      <Image source={mark} style={{ width: markSize, height: markSize }} />
      <Text role="heading" variant="display" className="mt-4 text-center">
        {t('common.appName')}
      </Text>
      <Text variant="lead" color="soft" className="mt-2 max-w-80 text-center">
        {t('accounts.welcome.tagline')}
      </Text>
      <View className="mt-5 flex-row flex-wrap justify-center gap-2">
        <Chip tone="green" icon="book" label={t('accounts.welcome.books')} />
        <Chip tone="amber" icon="pencil" label={t('accounts.welcome.stationery')} />
        <Chip tone="blue" icon="print" label={t('accounts.welcome.printing')} />
      </View>
    </View>
  );
}
