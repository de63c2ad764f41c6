import { useQuery } from '@tanstack/react-query';
import { isActiveDelivery } from '@warraq/domain/delivery';
import { segmentOf } from '@warraq/domain/order';
import type { Order, OrderSegment } from '@warraq/domain/order';

import { useServices } from '../contexts/services';
import { countsQuery } from '../services/cache/shop-queries';
import type { Counts } from '../services/cache/shop-queries';
import { applyReadsToCount } from '../services/edits/optimistic-reads';
import { useHeld } from './records';
import { useShownEdits } from './useEdits';

function countIn(segment: OrderSegment, orders: Order[]): number {
  return orders.filter(({ status }) => segmentOf[status] === segment).length;
}

/** Counted from the held records, so that a badge never disagrees with its list. */
export function useCounts(): Counts {
  const services = useServices();
  const orders = useHeld(services.orders);
  const unread = useQuery(countsQuery).data?.unreadNotifications ?? 0;
  return {
    newOrders: countIn('new', orders),
    activeOrders: countIn('active', orders),
    activeDeliveries: useHeld(services.deliveries).filter(isActiveDelivery).length,
    unreadNotifications: applyReadsToCount(unread, useShownEdits('notifications')),
  };
}
