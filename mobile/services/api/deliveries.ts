import type { Page } from '@warraq/domain/api';
import type { Delivery, DeliverySegment, Quote, Recipient } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './paging';
import type { Paging } from './paging';

export async function fetchDeliveries(
  http: AxiosInstance,
  query: { segment?: DeliverySegment; q?: string } & Paging,
): Promise<Page<Delivery>> {
  const params = { limit: PAGE_SIZE, ...query };
  return (await http.get<Page<Delivery>>('/deliveries', { params })).data;
}

export async function fetchDelivery(http: AxiosInstance, id: string): Promise<Delivery> {
  return (await http.get<Delivery>(`/deliveries/${encodeURIComponent(id)}`)).data;
}

export async function fetchCustomers(http: AxiosInstance, phone: string): Promise<Recipient[]> {
  return (await http.get<Page<Recipient>>('/deliveries/customers', { params: { phone } })).data
    .items;
}

export async function fetchQuote(http: AxiosInstance, request: QuoteRequest): Promise<Quote> {
  return (await http.post<Quote>('/deliveries/quote', request)).data;
}

export async function bookDelivery(http: AxiosInstance, quoteId: string): Promise<Delivery> {
  return (await http.post<Delivery>('/deliveries', { quoteId })).data;
}

/** Gives the delivery that the quote booked. After null, it never books one. */
export async function withdrawQuote(
  http: AxiosInstance,
  quoteId: string,
): Promise<Delivery | null> {
  const answer = await http.post<{ delivery: Delivery | null }>('/deliveries/withdraw-quote', {
    quoteId,
  });
  return answer.data.delivery;
}

export async function cancelDelivery(http: AxiosInstance, id: string): Promise<Delivery> {
  return (await http.post<Delivery>(`/deliveries/${encodeURIComponent(id)}/cancel`, {})).data;
}
