import type { OrderSegment } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCounts } from '../../../hooks/useCounts';
import { useLocale } from '../../../i18n/useLocale';
import { IconButton } from '../../ui/IconButton';
import { Segments } from '../../ui/Segments';

interface OrderSegmentsProps {
  value: OrderSegment;
  onChange: (segment: OrderSegment) => void;
}

/** New, Active and Done with their counts, and the search that looks through all three. */
export function OrderSegments({ value, onChange }: OrderSegmentsProps): ReactNode {
  const { t } = useLocale();
  const { newOrders, activeOrders } = useCounts();
  const active = t('orders.segments.active');

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Segments
          value={value}
          onChange={onChange}
          options={[
            { value: 'new', label: t('orders.segments.new'), badge: newOrders },
            { value: 'active', label: activeOrders > 0 ? `${active} · ${activeOrders}` : active },
            { value: 'done', label: t('orders.segments.done') },
          ]}
        />
      </View>
      <IconButton
        icon="search"
        label={t('orders.search.title')}
        onPress={() => router.navigate('/order/search')}
      />
    </View>
  );
}
