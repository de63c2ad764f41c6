import { useInfiniteQuery, useMutation, useMutationState } from '@tanstack/react-query';
import type { MutationState, UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import type { LineChange } from '@warraq/domain/order-lines';
import type { NewCancelRequest, Transition } from '@warraq/domain/order-moves';
import type { AxiosInstance } from 'axios';

import { useServices } from '../contexts/services';
import {
  changeOrderLines,
  fetchOrder,
  fetchOrders,
  moveOrder,
  requestCancel,
  withdrawCancelRequest,
} from '../services/api/orders';
import { isRequestError } from '../services/api/request-error';
import { byCursor, useHeld, useRecord, useSearch, useUnfinished, withEndedSince } from './records';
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

function lastEndedFirst(a: Order, b: Order): number {
  return (
    Date.parse(b.endedAt ?? b.updatedAt) - Date.parse(a.endedAt ?? a.updatedAt) ||
    b.number - a.number
  );
}

export function useDoneOrders({ enabled = true } = {}): ServerList<Order> {
  const { http, orders } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['orders', 'pages', 'done'],
    queryFn: ({ pageParam: cursor }) => fetchOrders(http, { segment: 'done', cursor }),
    ...byCursor,
    enabled,
    meta: { saved: 'firstPages' },
  });
  const ended = useHeld(orders).filter(({ status }) => segmentOf[status] === 'done');
  const items = withEndedSince(query, ended, lastEndedFirst);
  return { query, items: query.data || items.length > 0 ? items : undefined };
}

export function useOrderSearch(q: string): ServerList<Order> {
  const { http, orders } = useServices();
  return useSearch(orders, q, (cursor) => fetchOrders(http, { q, cursor }));
}

export function useOrder(id: string): ServerRecord<Order> {
  const { http, orders } = useServices();
  return useRecord(orders, id, () => fetchOrder(http, id));
}

type OrderAction<Input> = UseMutationResult<Order, Error, Input>;

function useOrderAction<Input>(
  id: string,
  send: (http: AxiosInstance, id: string, input: Input) => Promise<Order>,
  options?: Pick<UseMutationOptions, 'mutationKey' | 'gcTime'>,
): OrderAction<Input> {
  const { http, orders, syncNow } = useServices();
  return useMutation({
    ...options,
    mutationFn: (input) => send(http, id, input),
    onSuccess: (order) => orders.keep([order]),
    onError: (error) => {
      if (isRequestError<Order>(error) && error.current) orders.keep([error.current]);
      // The request may have reached the server, and only its reply been lost.
      else syncNow();
    },
  });
}

export function useMoveOrderOnline(id: string): OrderAction<Transition> {
  return useOrderAction(id, moveOrder, { mutationKey: ['orders', 'move', id], gcTime: Infinity });
}

type SentMove = MutationState<Order, Error, Transition>;

/** The moves of this order that any screen of this phone has sent, the latest first. */
export function useSentMoves(id: string): SentMove[] {
  const sent = useMutationState<SentMove>({ filters: { mutationKey: ['orders', 'move', id] } });
  return [...sent].reverse();
}

export function useChangeLinesOnline(id: string): OrderAction<LineChange[]> {
  return useOrderAction(id, changeOrderLines);
}

export function useRequestCancelOnline(id: string): OrderAction<NewCancelRequest> {
  return useOrderAction(id, requestCancel);
}

export function useWithdrawCancelRequestOnline(id: string): OrderAction<void> {
  return useOrderAction(id, withdrawCancelRequest);
}
