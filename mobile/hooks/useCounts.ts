import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/query-keys';
import type { Counts } from '../services/sync';

const noCounts: Counts = {
  newOrders: 0,
  activeOrders: 0,
  activeDeliveries: 0,
  unreadNotifications: 0,
};

/** Every sync brings these, so they are never fetched on their own. */
export function useCounts(): Counts {
  return useQuery<Counts>({ queryKey: queryKeys.counts, queryFn: skipToken }).data ?? noCounts;
}
