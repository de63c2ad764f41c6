import type { Page } from '@warraq/domain/api';
import type { Delivery, DeliverySegment, Quote } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './paging';
import type { Paging } from './paging';
import { RequestError } from './request-error';

export async function fetchDeliveries(
  http: AxiosInstance,
  query: { segment: DeliverySegment } & Paging,
): Promise<Page<Delivery>> {
  const params = { limit: PAGE_SIZE, ...query };
  return (await http.get<Page<Delivery>>('/deliveries', { params })).data;
}

export async function fetchDelivery(http: AxiosInstance, id: string): Promise<Delivery> {
  return (await http.get<Delivery>(`/deliveries/${encodeURIComponent(id)}`)).data;
}

export async function fetchQuote(http: AxiosInstance, request: QuoteRequest): Promise<Quote> {
  return (await http.post<Quote>('/deliveries/quote', request)).data;
}

export async function bookDelivery(http: AxiosInstance, quoteId: string): Promise<Delivery> {
  const delivery = (await http.post<Delivery>('/deliveries', { quoteId })).data;
  if (delivery.status !== 'failed') return delivery;
  // The answer to an earlier Confirm was lost, and this repeat shows that it came to nothing.
  throw new RequestError(502, { code: 'courier_refused', message: 'The booking failed' });
}

export async function cancelDelivery(http: AxiosInstance, id: string): Promise<Delivery> {
  return (await http.post<Delivery>(`/deliveries/${encodeURIComponent(id)}/cancel`, {})).data;
}
