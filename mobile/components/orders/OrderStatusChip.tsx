import type { Order } from '@warraq/domain/order';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { statusLooks } from './status-looks';

interface OrderStatusChipProps {
  order: Order;
  now: Date;
  /** Follows the status. */
  detail?: string;
}

/** A new order also says how long its customer has waited, from the first full minute. */
export function OrderStatusChip({ order, now, detail }: OrderStatusChipProps): ReactNode {
  const { t, format } = useLocale();
  const waited = differenceInSeconds(now, order.createdAt);

  if (order.status === 'new' && waited >= 60) {
    const label = t('orders.card.waiting', { wait: format.wait(waited) });
    return <Chip tone="amber" icon="time" label={label} />;
  }
  const status = t(`orders.status.${order.status}`);
  return (
    <Chip tone={statusLooks[order.status].tone} label={detail ? `${status} · ${detail}` : status} />
  );
}
