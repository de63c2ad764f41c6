import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MapPreview } from '../location/MapPreview';
import { CallButton } from '../ui/CallButton';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';

export function CustomerCard({ order }: { order: Order }): ReactNode {
  const { format } = useLocale();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="subheading" weight="semibold">
            {order.customerName}
          </Text>
          <Text variant="detail" color="quiet">
            {format.phone(order.customerPhone)}
          </Text>
        </View>
        <CallButton name={order.customerName} phone={order.customerPhone} />
      </View>
      <IconLine icon="location-outline" text={order.addressText} />
      <MapPreview pin={order} />
    </Card>
  );
}
