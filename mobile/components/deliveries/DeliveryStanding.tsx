import { endedUndelivered, wasPickedUp } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { stateLooks, stateOf } from './delivery-state';
import { reasonFor } from './delivery-words';
import { DriverRow } from './DriverRow';

interface DeliveryStandingProps {
  delivery: Delivery;
  /** False where the screen has its own button to call the driver. */
  offersCall?: boolean;
}

/** What is happening to a delivery, what the seller should do about it, and who is driving. */
export function DeliveryStanding({
  delivery,
  offersCall = true,
}: DeliveryStandingProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const state = stateOf(delivery);
  const look = stateLooks[state];
  const hasDriver = delivery.driverName !== null || delivery.driverPhone !== null;
  const reason = endedUndelivered(delivery) ? reasonFor(locale, delivery) : null;
  const advice = endedUndelivered(delivery) && wasPickedUp(delivery) ? 'goodsWithDriver' : state;

  return (
    <View className="gap-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        {!hasDriver && <IconTile {...look} size={48} />}
        <View className="flex-1">
          <Text role="heading" variant="subheading" color={look.tone === 'red' ? 'red' : 'ink'}>
            {t(`deliveries.headline.${state}`)}
          </Text>
          {reason ? <Text variant="strong">{reason}</Text> : null}
          <Text variant="detail" color="quiet">
            {t(`deliveries.advice.${advice}`)}
          </Text>
        </View>
      </View>
      {hasDriver && <DriverRow delivery={delivery} offersCall={offersCall} />}
    </View>
  );
}
