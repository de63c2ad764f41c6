import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { switchLabel } from '../shop/open-state';
import { OpenStateLine } from '../shop/OpenStateLine';
import { OpenSwitch } from '../shop/OpenSwitch';
import { PauseNotice } from '../shop/PauseNotice';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** The switch acts at once, as it does on Orders, and does not wait for Save. */
export function OpenSwitchCard(): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="storefront-outline" />
        <View className="flex-1">
          <Text variant="strong">{t(switchLabel(shop))}</Text>
          <OpenStateLine />
        </View>
        <OpenSwitch />
      </View>
      <PauseNotice />
    </Card>
  );
}
