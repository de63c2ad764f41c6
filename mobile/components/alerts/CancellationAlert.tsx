import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCancellation } from '../../hooks/useAlerts';
import { useOrder } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { AlertRoom } from './AlertRoom';

export function CancellationAlert(): ReactNode {
  const cancellation = useCancellation();
  return cancellation && <CancelledOrder {...cancellation} />;
}

function CancelledOrder({ orderId, dismiss }: { orderId: string; dismiss: () => void }): ReactNode {
  const { t, format } = useLocale();
  const order = useOrder(orderId).data;
  const title = order
    ? t('alerts.orderCancelled', { number: format.orderNumber(order.number) })
    : t('alerts.anOrderCancelled');

  return (
    <AlertRoom announcement={title}>
      <Banner
        tone="red"
        icon="close-circle"
        title={title}
        message={order?.cancelledBy ? t(`orders.outcome.${order.cancelledBy}`) : undefined}
        action={{
          label: t('alerts.showOrder'),
          onPress: () => router.navigate(`/order/${orderId}`),
        }}
        onDismiss={dismiss}
      />
    </AlertRoom>
  );
}
