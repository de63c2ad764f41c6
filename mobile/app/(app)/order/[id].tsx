import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderDetail } from '../../../components/orders/OrderDetail';
import { OrderLoadFailure } from '../../../components/orders/OrderLoadFailure';
import { OrderSkeleton } from '../../../components/orders/OrderSkeleton';
import { useJustChanged } from '../../../components/orders/useJustChanged';
import { Screen } from '../../../components/ui/Screen';
import { useOrder } from '../../../hooks/useOrders';
import { useLocale } from '../../../i18n/useLocale';

export default function OrderScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: order, error, refetch } = useOrder(id);
  const justReplaced = useJustChanged(id);

  if (order) return <OrderDetail key={id} order={order} justReplaced={justReplaced} />;
  return (
    <Screen title={t('orders.order')}>
      {error ? <OrderLoadFailure error={error} onRetry={refetch} /> : <OrderSkeleton />}
    </Screen>
  );
}
