import { isActiveDelivery } from '@warraq/domain/delivery';
import { segmentOf } from '@warraq/domain/order';
import type { Order, OrderSegment } from '@warraq/domain/order';

import { useServices } from '../contexts/services';
import type { Counts } from '../services/cache/shop-queries';
import { useHeld } from './records';

function countIn(segment: OrderSegment, orders: Order[]): number {
  return orders.filter(({ status }) => segmentOf[status] === segment).length;
}

/** Counted from the held records, so that a badge never disagrees with its list. */
export function useCounts(): Omit<Counts, 'unreadNotifications'> {
  const services = useServices();
  const orders = useHeld(services.orders);
  return {
    newOrders: countIn('new', orders),
    activeOrders: countIn('active', orders),
    activeDeliveries: useHeld(services.deliveries).filter(isActiveDelivery).length,
  };
}
