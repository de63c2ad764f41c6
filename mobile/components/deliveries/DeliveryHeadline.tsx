import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { stateLooks, stateOf } from './delivery-state';

/** What is happening to a delivery, and what the seller should do about it. */
export function DeliveryHeadline({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useLocale();
  const state = stateOf(delivery);
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <IconTile {...stateLooks[state]} size={48} />
      <View className="flex-1">
        <Text role="heading" variant="subheading">
          {t(`deliveries.headline.${state}`)}
        </Text>
        <Text variant="detail" color="quiet">
          {t(`deliveries.advice.${state}`)}
        </Text>
      </View>
    </View>
  );
}
