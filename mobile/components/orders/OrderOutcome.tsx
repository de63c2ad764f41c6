import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { statusLooks } from './status-looks';

/** Why an order was rejected, or how the seller's own delivery stands. */
export function OrderOutcome({ order, now }: { order: Order; now: Date }): ReactNode {
  const { t, format } = useLocale();
  const look = statusLooks[order.status];

  if (order.rejectReason) {
    const reason = t(`orders.reasons.${order.rejectReason}`);
    const title = t('orders.outcome.rejected', { reason });
    return <Banner {...look} title={title} message={order.rejectNote} />;
  }
  if (order.deliveryMode !== 'self') return null;
  if (order.endedAt) {
    const message = format.dayAndTime(order.endedAt, now);
    return <Banner {...look} title={t('orders.outcome.delivered')} message={message} />;
  }
  const message = t('orders.outcome.take', { amount: format.money(order.total) });
  return <Banner {...look} title={t('orders.outcome.delivering')} message={message} />;
}
