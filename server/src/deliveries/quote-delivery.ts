import type { Delivery, Quote, Recipient } from '@warraq/domain/delivery';
import { canRequestDriver, QUOTE_LIFE_SECONDS } from '@warraq/domain/delivery-request';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import { limits } from '@warraq/domain/limits';
import type { Pin } from '@warraq/domain/pin';
import { addSeconds } from 'date-fns/addSeconds';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Courier, CourierQuote } from '../gateways/courier';
import { invalid } from '../http/errors';
import { getOrder } from '../orders/get-order';
import { getShop, lockShop } from '../shops/get-shop';
import { latestActiveDeliveryTo } from './read-deliveries';
import { courierRefused, orderNotReady, refuseUnapprovedShop } from './refusals';

type Destination = Recipient & Pick<Delivery, 'cashToCollect' | 'note'>;
type Offer = CourierQuote & Pick<Delivery, 'cashToCollect'>;

async function destinationOf(
  db: Database,
  shopId: string,
  request: QuoteRequest,
): Promise<Destination> {
  if (!('orderId' in request)) {
    const { addFee, customerName, note, ...typed } = request;
    return { ...typed, customerName: customerName ?? '', note: note ?? null };
  }
  const order = await getOrder(db, { id: request.orderId, shopId });
  if (!canRequestDriver(order)) throw orderNotReady(order);
  const { customerName, customerPhone, addressText, lat, lng, total } = order;
  return { customerName, customerPhone, addressText, lat, lng, cashToCollect: total, note: null };
}

/** The company learns who the customer is only if the seller books. */
async function askForOffer(
  courier: Courier,
  shop: Pin,
  { lat, lng }: Pin,
  cashToCollect: number,
): Promise<Offer> {
  const pickup = { lat: shop.lat, lng: shop.lng };
  const answer = await courier.quote({ pickup, dropoff: { lat, lng }, cashToCollect });
  if (answer === 'refused') throw courierRefused();
  return { ...answer, cashToCollect };
}

function cashWithFee({ cashToCollect, fee }: Offer): number {
  if (cashToCollect + fee > limits.cash.max) throw invalid({ cashToCollect: 'cash_out_of_range' });
  return cashToCollect + fee;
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

  const plainOffer = await askForOffer(courier, shop, destination, destination.cashToCollect);
  // The company's quote holds for one amount, so a higher amount needs its own.
  const offer =
    'addFee' in request && request.addFee
      ? await askForOffer(courier, shop, destination, cashWithFee(plainOffer))
      : plainOffer;

  const expiresAt = addSeconds(now(), QUOTE_LIFE_SECONDS).toISOString();
  const pickup = { pickupLat: shop.lat, pickupLng: shop.lng };
  const addedFee = offer.cashToCollect - destination.cashToCollect;
  const quote = { shopId, orderId, ...pickup, ...destination, ...offer, addedFee, expiresAt };
  return db.transaction().execute(async (trx) => {
    // An account deleted while the company was answering must not get a customer's details back.
    await lockShop(trx, shopId, now());
    const active = await latestActiveDeliveryTo(trx, quote);
    const { id } = await trx
      .insertInto('quotes')
      .values({ ...quote, activeDeliverySeq: active?.seq ?? 0 })
      .returning('id')
      .executeTakeFirstOrThrow();
    return {
      quoteId: id,
      fee: offer.fee,
      cashToCollect: offer.cashToCollect,
      expiresAt,
      expiresInSeconds: QUOTE_LIFE_SECONDS,
      activeDeliveryId: active?.id ?? null,
    };
  });
}
