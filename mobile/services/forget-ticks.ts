import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';

import { byId } from './by-id';
import type { Dependencies } from './dependencies';

/** Drops an order's ticks once it has ended, also if that happened while the phone was away. */
export function forgetTicksOfEndedOrders({ queryClient, orders, ticks }: Dependencies): void {
  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !queryClient.getQueryData(orders.reloadQuery.queryKey)) return;

    const held = byId(
      queryClient.getQueryData<{ items: Order[] }>(orders.query.queryKey)?.items ?? [],
    );
    const all = Object.entries(ticks.getState());
    const kept = all.filter(([id]) => {
      const order = held.get(id);
      return order && segmentOf[order.status] !== 'done';
    });
    if (kept.length < all.length) ticks.setState(Object.fromEntries(kept), true);
  });
}
