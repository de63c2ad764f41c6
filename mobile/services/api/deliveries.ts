import type { Page } from '@warraq/domain/api';
import type { Delivery, Quote } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './client';
import { RequestError } from './request-error';

export async function fetchDeliveries(
  http: AxiosInstance,
  cursor: string | null,
): Promise<Page<Delivery>> {
  return (await http.get<Page<Delivery>>('/deliveries', { params: { cursor, limit: PAGE_SIZE } }))
    .data;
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
