import { orderStatuses, segmentOf } from '@warraq/domain/order';
import type { OrderStatus } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

const steps = orderStatuses.filter((status) => segmentOf[status] === 'active');

/** How far an active order has come. Screen readers get the same from the status chip. */
export function OrderProgress({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useLocale();
  const reached = steps.indexOf(status);
  if (reached === -1) return null;

  return (
    <View aria-hidden className="flex-row gap-1.5">
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View className={`h-1 rounded-full ${index <= reached ? 'bg-accent' : 'bg-well'}`} />
          <Text
            variant="tiny"
            color={index === reached ? 'action' : 'quiet'}
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {t(`orders.status.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
