import type { Order } from '@warraq/domain/order';

import type { LocalAlert } from '../../device/device';
import { locales } from '../../i18n/locales';
import { ringingOrderIds } from '../../stores/alerts';
import { cached } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';

/** An alert does not wait for an order that the phone has yet to fetch. */
function heldOrder(deps: Dependencies, orderId: string): Order | undefined {
  return cached(deps, ({ orders }) => orders.query)?.items.find(({ id }) => id === orderId);
}

/** One alert for all the orders that are ringing. It opens the one that has waited longest. */
export function ringingAlert(deps: Dependencies): LocalAlert | null {
  const orderIds = ringingOrderIds(deps.alerts.getState());
  const [oldestId] = orderIds;
  if (!oldestId) return null;

  const { t, format } = locales[deps.preferences.getState().language];
  const order = heldOrder(deps, oldestId);
  return {
    title: t('alerts.newOrders', { count: orderIds.length }),
    body: order ? `${format.orderNumber(order.number)} · ${format.money(order.total)}` : '',
    path: `/order/${oldestId}`,
  };
}

export function cancellationAlert(deps: Dependencies, orderId: string): LocalAlert {
  const { t, format } = locales[deps.preferences.getState().language];
  const order = heldOrder(deps, orderId);
  return {
    title: order
      ? t('alerts.orderCancelled', { number: format.orderNumber(order.number) })
      : t('alerts.anOrderCancelled'),
    body: order?.cancelledBy ? t(`orders.outcome.${order.cancelledBy}`) : '',
    path: `/order/${orderId}`,
  };
}
