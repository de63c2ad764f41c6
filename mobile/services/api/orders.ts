import type { Page } from '@warraq/domain/api';
import type { Order, OrderSegment } from '@warraq/domain/order';
import type { LineChange } from '@warraq/domain/order-lines';
import type { NewCancelRequest, Transition } from '@warraq/domain/order-moves';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './paging';
import type { Paging } from './paging';

/** One segment, or a search of all history. */
type OrderFilter = { segment: OrderSegment } | { q: string };

function orderPath(id: string): string {
  return `/orders/${encodeURIComponent(id)}`;
}

export async function fetchOrders(
  http: AxiosInstance,
  query: OrderFilter & Paging,
): Promise<Page<Order>> {
  const params = { limit: PAGE_SIZE, ...query };
  return (await http.get<Page<Order>>('/orders', { params })).data;
}

export async function fetchOrder(http: AxiosInstance, id: string): Promise<Order> {
  return (await http.get<Order>(orderPath(id))).data;
}

export async function moveOrder(
  http: AxiosInstance,
  id: string,
  transition: Transition,
): Promise<Order> {
  return (await http.post<Order>(`${orderPath(id)}/transition`, transition)).data;
}

export async function changeOrderLines(
  http: AxiosInstance,
  id: string,
  lines: LineChange[],
): Promise<Order> {
  return (await http.patch<Order>(`${orderPath(id)}/items`, { lines })).data;
}

export async function requestCancel(
  http: AxiosInstance,
  id: string,
  request: NewCancelRequest,
): Promise<Order> {
  return (await http.put<Order>(`${orderPath(id)}/cancel-request`, request)).data;
}

export async function withdrawCancelRequest(http: AxiosInstance, id: string): Promise<Order> {
  return (await http.delete<Order>(`${orderPath(id)}/cancel-request`)).data;
}
