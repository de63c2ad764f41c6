import type { Delivery, Quote } from '@warraq/domain/delivery';
import { canRequestDriver, QUOTE_LIFE_SECONDS } from '@warraq/domain/delivery-request';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import { addSeconds } from 'date-fns/addSeconds';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { getOrder } from '../orders/get-order';
import { getShop, lockShop } from '../shops/get-shop';
import { courierRefused, orderNotReady, refuseUnapprovedShop } from './refusals';

type Destination = Pick<
  Delivery,
  'customerName' | 'customerPhone' | 'addressText' | 'lat' | 'lng' | 'cashToCollect' | 'note'
>;

async function destinationOf(
  db: Database,
  shopId: string,
  request: QuoteRequest,
): Promise<Destination> {
  if (!('orderId' in request)) {
    return { ...request, customerName: request.customerName ?? '', note: request.note ?? null };
  }
  const order = await getOrder(db, { id: request.orderId, shopId });
  if (!canRequestDriver(order)) throw orderNotReady(order);
  const { customerName, customerPhone, addressText, lat, lng, total } = order;
  return { customerName, customerPhone, addressText, lat, lng, cashToCollect: total, note: null };
}

async function activeDeliveryTo(
  db: Database,
  shopId: string,
  customerPhone: string,
): Promise<string | null> {
  const delivery = await db
    .selectFrom('deliveries')
    .select('id')
    .where('shopId', '=', shopId)
    .where('endedAt', 'is', null)
    .where('customerPhone', '=', customerPhone)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return delivery?.id ?? null;
}

export async function quoteDelivery(
  { db, courier, now }: Context,
  shopId: string,
  request: QuoteRequest,
): Promise<Quote> {
  const shop = await getShop(db, shopId, now());
  const orderId = 'orderId' in request ? request.orderId : null;
  refuseUnapprovedShop(shop, orderId);
  const destination = await destinationOf(db, shopId, request);

  // The company learns who the customer is only if the seller books.
  const offer = await courier.quote({
    pickup: { lat: shop.lat, lng: shop.lng },
    dropoff: { lat: destination.lat, lng: destination.lng },
    cashToCollect: destination.cashToCollect,
  });
  if (offer === 'refused') throw courierRefused();

  const expiresAt = addSeconds(now(), QUOTE_LIFE_SECONDS).toISOString();
  const pickup = { pickupLat: shop.lat, pickupLng: shop.lng };
  const { id } = await db.transaction().execute(async (trx) => {
    // An account deleted while the company was answering must not get a customer's details back.
    await lockShop(trx, shopId, now());
    return trx
      .insertInto('quotes')
      .values({ shopId, orderId, ...pickup, ...destination, ...offer, expiresAt })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return {
    quoteId: id,
    fee: offer.fee,
    expiresAt,
    expiresInSeconds: QUOTE_LIFE_SECONDS,
    activeDeliveryId: await activeDeliveryTo(db, shopId, destination.customerPhone),
  };
}
