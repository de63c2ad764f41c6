import type { Order } from '@warraq/domain/order';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { statusLooks } from './status-looks';

/** A new order also says how long its customer has waited, from the first full minute. */
export function OrderStatusChip({ order, now }: { order: Order; now: Date }): ReactNode {
  const { t, format } = useLocale();
  const waited = differenceInSeconds(now, order.createdAt);

  if (order.status === 'new' && waited >= 60) {
    const label = t('orders.card.waiting', { wait: format.wait(waited) });
    return <Chip tone="amber" icon="time" label={label} />;
  }
  return <Chip {...statusLooks[order.status]} label={t(`orders.status.${order.status}`)} />;
}
