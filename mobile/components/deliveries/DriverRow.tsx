import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { CallButton } from '../ui/CallButton';
import { Text } from '../ui/Text';
import { TellCustomerButton } from './TellCustomerButton';

export function DriverRow({
  delivery,
  offersCall,
}: {
  delivery: Delivery;
  offersCall: boolean;
}): ReactNode {
  const { t, format } = useLocale();
  const isNarrow = useIsNarrow();
  const { driverName, driverPhone } = delivery;
  const name = driverName ?? t('deliveries.driver');

  return (
    <View className="flex-row items-center gap-3">
      {!isNarrow && (
        <View
          aria-hidden
          className="h-10 w-10 items-center justify-center rounded-full bg-blue-tint"
        >
          <Text variant="subheading" color="blue" maxFontSizeMultiplier={1.3}>
            {Array.from(name)[0]?.toUpperCase()}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {driverPhone !== null && (
          <Text variant="detail" color="quiet">
            {format.phone(driverPhone)}
          </Text>
        )}
      </View>
      {isActiveDelivery(delivery) && (
        <TellCustomerButton delivery={delivery} worded={!offersCall} />
      )}
      {offersCall && driverPhone !== null && <CallButton name={name} phone={driverPhone} />}
    </View>
  );
}
