import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { stateLooks, stateOf } from './delivery-state';
import { DriverRow } from './DriverRow';

/** What is happening to a delivery, what the seller should do about it, and who is driving. */
export function DeliveryStanding({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useLocale();
  const state = stateOf(delivery);
  const hasDriver = delivery.driverName !== null || delivery.driverPhone !== null;

  return (
    <View className="gap-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        {!hasDriver && <IconTile {...stateLooks[state]} size={48} />}
        <View className="flex-1">
          <Text role="heading" variant="subheading" color={state === 'failed' ? 'red' : 'ink'}>
            {t(`deliveries.headline.${state}`)}
          </Text>
          <Text variant="detail" color="quiet">
            {t(`deliveries.advice.${state}`)}
          </Text>
        </View>
      </View>
      {hasDriver && <DriverRow delivery={delivery} />}
    </View>
  );
}
