import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { OrderProgress } from './OrderProgress';
import { OvertakenBanner } from './OvertakenBanner';
import type { OrderMover } from './useOrderMover';

/** The one thing that the seller must see, however far down a long order they are. */
export function OrderHeadline({ order, mover }: { order: Order; mover: OrderMover }): ReactNode {
  const { t } = useLocale();

  if (order.cancelledBy) {
    const title = t(`orders.outcome.${order.cancelledBy}`);
    const message = order.cancelNote ?? t('orders.outcome.stop');
    return <Banner tone="red" icon="ban" title={title} message={message} />;
  }
  if (mover.wasOvertaken) return <OvertakenBanner order={order} onDismiss={mover.reset} />;
  return <OrderProgress status={order.status} />;
}
