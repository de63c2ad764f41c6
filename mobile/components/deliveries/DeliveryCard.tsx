import { endedUndelivered, isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { IconTile } from '../ui/IconTile';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { stateLooks, stateOf } from './delivery-state';
import { orderName } from './delivery-words';
import { DeliveryChip } from './DeliveryChip';
import { StepBars } from './StepBars';

export function DeliveryCard({ delivery, now }: { delivery: Delivery; now: Date }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;

  return (
    <Card className="gap-3" onPress={() => router.navigate(`/delivery/${delivery.id}`)}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="bicycle-outline" tone={stateLooks[stateOf(delivery)].tone} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View>
            <Text variant="subheading">{orderName(locale, delivery.orderNumber)}</Text>
            <Text variant="caption" color="quiet">
              {format.dayAndTime(delivery.createdAt, now)}
            </Text>
          </View>
          <DeliveryChip delivery={delivery} />
        </View>
      </View>
      {isActiveDelivery(delivery) && <StepBars delivery={delivery} />}
      <Inset>
        <IconLine
          icon="person-outline"
          text={delivery.customerName || format.phone(delivery.customerPhone)}
          numberOfLines={1}
        />
        <IconLine icon="location-outline" text={delivery.addressText} numberOfLines={1} />
      </Inset>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" color={endedUndelivered(delivery) ? 'quiet' : 'action'}>
          {format.money(delivery.cashToCollect)}
        </Text>
        <Text variant="detail" color="quiet">
          {t('deliveries.list.fee', { fee: format.money(delivery.fee) })}
        </Text>
      </View>
    </Card>
  );
}
