import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MapPreview } from '../location/MapPreview';
import { CallButton } from '../ui/CallButton';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';

export function RecipientCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { t, format } = useLocale();
  const name = delivery.customerName || t('deliveries.customer');

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="detail" color="quiet">
            {format.phone(delivery.customerPhone)}
          </Text>
        </View>
        <CallButton name={name} phone={delivery.customerPhone} />
      </View>
      <IconLine icon="location-outline" text={delivery.addressText} />
      {delivery.note !== null && <IconLine icon="chatbox-ellipses-outline" text={delivery.note} />}
      <MapPreview pin={delivery} />
    </Card>
  );
}
