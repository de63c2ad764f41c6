import { canRequestDriver } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDelivery } from '../../hooks/useDeliveries';
import type { MessageKey } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { usePickingProgress } from './lines/useTicks';
import { isUnprepared } from './order-standing';
import { OrderStatusChip } from './OrderStatusChip';

/** A card's status, and whatever else the seller should know without opening the order. */
export function CardStanding({ order, now }: { order: Order; now: Date }): ReactNode {
  const { t } = useLocale();
  const progress = usePickingProgress(order);
  const detail =
    isUnprepared(order) && progress.picked > 0 ? t('orders.lines.progress', progress) : undefined;

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      <OrderStatusChip order={order} now={now} detail={detail} />
      {isUnprepared(order) && order.items.some(({ printJob, qty }) => printJob && qty > 0) && (
        <Chip tone="blue" icon="print" label={t('orders.card.print')} />
      )}
      <Circumstance order={order} />
    </View>
  );
}

function Circumstance({ order }: { order: Order }): ReactNode {
  const { status, deliveryMode, deliveryId } = order;
  if (order.cancelRequest) return <Remark isTrouble message="orders.card.cancelRequested" />;
  if (deliveryId && canRequestDriver(order)) return <LastAttempt deliveryId={deliveryId} />;
  if (status === 'ready' && deliveryMode === 'driver')
    return <Remark message="orders.card.driverComing" />;
  if (status !== 'out_for_delivery') return null;
  return (
    <Remark
      message={deliveryMode === 'driver' ? 'orders.card.withDriver' : 'orders.card.withYou'}
    />
  );
}

function LastAttempt({ deliveryId }: { deliveryId: string }): ReactNode {
  const status = useDelivery(deliveryId).data?.status;
  if (status === 'failed') return <Remark isTrouble message="orders.card.deliveryFailed" />;
  return status === 'cancelled' && <Remark isTrouble message="orders.card.deliveryCancelled" />;
}

function Remark({ message, isTrouble }: { message: MessageKey; isTrouble?: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <Text variant="caption" weight="semibold" color={isTrouble ? 'red' : 'soft'}>
      {t(message)}
    </Text>
  );
}
