import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import type { Transition } from '@warraq/domain/order-moves';

import { useServices } from '../contexts/services';
import { fetchOrder, fetchOrders, moveOrder } from '../services/api/orders';
import { isRequestError } from '../services/api/request-error';
import { byId } from '../services/by-id';
import { byCursor, itemsIn, useHeld, useRecord, useUnfinished, withEndedSince } from './records';
import type { ServerList, ServerRecord } from './records';

/** Longest waiting first. */
export function useUnfinishedOrders(segment: 'new' | 'active'): ServerList<Order> {
  const { orders } = useServices();
  const inSegment = useHeld(orders).filter(({ status }) => segmentOf[status] === segment);
  return useUnfinished(
    orders,
    `${segment}Orders`,
    inSegment.sort((a, b) => a.number - b.number),
  );
}

export function useDoneOrders(): ServerList<Order> {
  const { http, orders } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['orders', 'pages', 'done'],
    queryFn: ({ pageParam: cursor }) => fetchOrders(http, { segment: 'done', cursor }),
    ...byCursor,
    meta: { saved: 'firstPages' },
  });
  const ended = useHeld(orders).filter(({ status }) => segmentOf[status] === 'done');
  const items = withEndedSince(query, ended, (a, b) => b.number - a.number);
  return { query, items: query.data || items.length > 0 ? items : undefined };
}

export function useOrderSearch(q: string): ServerList<Order> {
  const { http, orders } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['orders', 'pages', { q }],
    queryFn: ({ pageParam: cursor }) => fetchOrders(http, { q, cursor }),
    ...byCursor,
    gcTime: 0,
  });
  const held = byId(useHeld(orders));
  return { query, items: itemsIn(query.data)?.map((found) => held.get(found.id) ?? found) };
}

export function useOrder(id: string): ServerRecord<Order> {
  const { http, orders } = useServices();
  return useRecord(orders, id, () => fetchOrder(http, id));
}

function latestOrderIn(error: unknown): Order {
  if (isRequestError<Order>(error) && error.status === 409 && error.current) return error.current;
  throw error;
}

/** Gives the order as it now stands, also when someone else moved it first. */
export function useMoveOrderOnline(id: string): UseMutationResult<Order, Error, Transition> {
  const { http, orders, syncNow } = useServices();
  return useMutation({
    mutationFn: (transition) => moveOrder(http, id, transition).catch(latestOrderIn),
    onSuccess: (order) => orders.keep([order]),
    // The move may have reached the server, and only its reply been lost.
    onError: syncNow,
  });
}
