import type { BookingSummary, CourierMode, Happening } from '@warraq/dev-server/courier/company';
import type { Page } from '@warraq/domain/api';
import type { Delivery, Quote } from '@warraq/domain/delivery';
import type { ReportedStatus } from '@warraq/domain/delivery-progress';
import type { OutsideOrder, QuoteRequest } from '@warraq/domain/delivery-request';
import type { AxiosInstance } from 'axios';

import { ok } from './caller';
import type { Seller } from './seller';

export const KUWAIT_CITY = { lat: 29.37, lng: 47.978 };

export const outsideOrder: OutsideOrder = {
  customerName: 'Noor Hassan',
  customerPhone: '+9647700000177',
  addressText: 'Mansour, 14 Ramadan Street',
  lat: 33.3128,
  lng: 44.3361,
  cashToCollect: 15_000,
};

export function quoteFor(seller: Seller, request: QuoteRequest = outsideOrder) {
  return ok(seller.api.post<Quote>('/deliveries/quote', request));
}

/** The whole answer, so that a test can look at a refusal. */
export function confirm(seller: Seller, { quoteId }: Quote) {
  return seller.api.post('/deliveries', { quoteId });
}

export async function bookDriver(seller: Seller, request?: QuoteRequest) {
  return ok<Delivery>(confirm(seller, await quoteFor(seller, request)));
}

/** A new ready order, and a driver requested for it. */
export async function orderWithDriver(seller: Seller) {
  const order = await seller.orderIn('ready');
  return { seller, order, delivery: await bookDriver(seller, { orderId: order.id }) };
}

export function reload(seller: Seller, { id }: Pick<Delivery, 'id'>) {
  return ok(seller.api.get<Delivery>(`/deliveries/${id}`));
}

export async function deliveriesOf(seller: Seller) {
  return (await ok(seller.api.get<Page<Delivery>>('/deliveries'))).items;
}

/** The titles of the shop's notifications about deliveries, oldest first. */
export async function deliveryNews(seller: Seller) {
  const updates = (await seller.notifications()).filter(({ kind }) => kind === 'delivery_update');
  return updates.map(({ title }) => title).reverse();
}

/** Plays the delivery company through the dev server's hooks. */
export function companyOf(anyone: AxiosInstance) {
  return {
    behave: (settings: { mode?: CourierMode; fee?: number }) =>
      ok(anyone.put('/dev/courier', settings)),

    /** With `lost`, it happens and no event is sent. */
    report: (
      { id }: Pick<Delivery, 'id'>,
      status: ReportedStatus,
      details: Omit<Happening, 'status'> & { lost?: boolean } = {},
    ) => ok(anyone.post('/dev/courier/events', { deliveryId: id, status, ...details })),

    loseBooking: ({ id }: Pick<Delivery, 'id'>) => ok(anyone.delete(`/dev/courier/bookings/${id}`)),

    async driversBookedBy(seller: Seller) {
      const { items } = await ok(anyone.get<{ items: BookingSummary[] }>('/dev/courier/bookings'));
      return items.filter(({ shopPhone }) => shopPhone === seller.shop.phone);
    },
  };
}
