import type { Order } from '@warraq/domain/order';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../contexts/services';
import { useHeld } from '../../../hooks/records';
import type { ServerList } from '../../../hooks/records';
import { useUnfinishedOrders } from '../../../hooks/useOrders';
import { passing } from './active-filters';
import type { ActiveFilter } from './active-filters';

/**
 * An order that no longer fits keeps its row until the seller leaves or refreshes the list, so
 * that no other order slides under their finger.
 */
export function useSteadyOrders(
  segment: 'new' | 'active',
  filter: ActiveFilter,
): ServerList<Order> {
  const { query, items } = useUnfinishedOrders(segment);
  const held = useHeld(useServices().orders);
  const isFocused = useIsFocused();
  const [listedIds, setListedIds] = useState<ReadonlySet<string>>(new Set());

  const fittingIds = passing(items ?? [], filter).map(({ id }) => id);
  const hasArrival = fittingIds.some((id) => !listedIds.has(id));
  // Answered orders must not push a new one out of sight.
  const startsAfresh = !isFocused || query.isFetching || (segment === 'new' && hasArrival);
  const ids = new Set(startsAfresh ? fittingIds : [...listedIds, ...fittingIds]);
  if (hasArrival || ids.size !== listedIds.size) setListedIds(ids);

  // From the state, not `ids`, so that the array stays the same until its orders change.
  const listed = held.filter(({ id }) => listedIds.has(id)).sort((a, b) => a.number - b.number);
  return { query, items: items || listed.length > 0 ? listed : undefined };
}
