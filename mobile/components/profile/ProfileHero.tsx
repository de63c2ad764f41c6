import type { ShopStatus } from '@warraq/domain/shop';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

/** Past so many characters, the name is set smaller. */
const LONG_NAME = 36;

const statusIcons: Record<ShopStatus, IconName> = {
  approved: 'checkmark-circle',
  pending: 'hourglass',
  rejected: 'close-circle',
  suspended: 'ban',
};

export function ProfileHero(): ReactNode {
  const { t } = useLocale();
  const { name, status, logoUrl, waitingPhoto } = useShop();
  const insets = useSafeAreaInsets();
  const hasLogo = logoUrl !== null || waitingPhoto !== undefined;

  return (
    <View
      className="items-center gap-2 overflow-hidden bg-hero px-6 pb-16"
      style={{ paddingTop: insets.top + 16 }}
    >
      <View className="absolute -end-16 -top-28 h-64 w-64 rounded-full bg-on-hero/5" />
      <View className="absolute -bottom-12 -start-12 h-44 w-44 rounded-full bg-on-hero/5" />
      <View className="h-[84px] w-[84px] items-center justify-center rounded-full border-[3px] border-on-hero/40 bg-accent/30">
        {hasLogo ? (
          <Photo
            round
            thumbnail
            url={logoUrl}
            waitingPhoto={waitingPhoto}
            size={78}
            icon="storefront"
          />
        ) : (
          <Icon name="storefront" size={38} color="on-hero" />
        )}
      </View>
      <Text
        role="heading"
        variant={name.length > LONG_NAME ? 'heading' : 'title'}
        color="on-hero"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {name}
      </Text>
      <View className="flex-row items-center gap-1 rounded-full bg-on-hero/15 px-3 py-1">
        <Icon name={statusIcons[status]} size={14} color="on-hero" />
        <Text variant="caption" weight="semibold" color="on-hero">
          {t(`profile.status.${status}`)}
        </Text>
      </View>
    </View>
  );
}
