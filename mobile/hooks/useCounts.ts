import { useQuery } from '@tanstack/react-query';
import { isActiveDelivery } from '@warraq/domain/delivery';
import { segmentOf } from '@warraq/domain/order';

import { useServices } from '../contexts/services';
import { countsQuery } from '../services/cache/shop-queries';
import type { Counts } from '../services/cache/shop-queries';
import { applyReadsToCount } from '../services/edits/optimistic-reads';
import { useHeld } from './records';
import { useShownEdits } from './useEdits';

/** Counted from the held records, so that a badge never disagrees with its list. */
export function useCounts(): Counts {
  const { orders, deliveries } = useServices();
  const segments = useHeld(orders).map(({ status }) => segmentOf[status]);
  const unread = useQuery(countsQuery).data?.unreadNotifications ?? 0;
  return {
    newOrders: segments.filter((segment) => segment === 'new').length,
    activeOrders: segments.filter((segment) => segment === 'active').length,
    activeDeliveries: useHeld(deliveries).filter(isActiveDelivery).length,
    unreadNotifications: applyReadsToCount(unread, useShownEdits('notifications')),
  };
}
