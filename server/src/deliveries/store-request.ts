import { randomUUID } from 'node:crypto';

import type { Delivery } from '@warraq/domain/delivery';
import type { Shop } from '@warraq/domain/shop';
import { foldText } from '@warraq/domain/text';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';
import { conflict, notFound } from '../http/errors';
import { scheduleCheck } from './check-schedule';
import { reserveOrder } from './linked-order';
import { deliveryColumns, getDelivery, latestActiveDeliveryTo } from './read-deliveries';
import { quoteExpired, refuseUnapprovedShop } from './refusals';

/** The quote could not warn of a delivery that was booked after it. */
async function refuseDuplicate(
  trx: Database,
  trip: Pick<Delivery, 'shopId' | 'customerPhone'>,
  warnedOfSeq: number,
): Promise<void> {
  const active = await latestActiveDeliveryTo(trx, trip);
  if (!active || active.seq <= warnedOfSeq) return;
  throw conflict(
    'duplicate_delivery',
    'A delivery to this phone was booked since the quote.',
    await getDelivery(trx, { id: active.id, shopId: trip.shopId }),
  );
}

function nextOutsideNumber(shopId: string): RawBuilder<number> {
  return sql`(select coalesce(max("outsideNumber"), 0) + 1 from deliveries where "shopId" = ${shopId})`;
}

/** Spends a quote on a delivery that the company has yet to hear of. The shop must be locked. */
export async function storeRequest(
  trx: Database,
  shop: Shop,
  quoteId: string,
  now: Date,
): Promise<{ delivery: Delivery; quoteRef: string }> {
  const { quoteRef, pickupLat, pickupLng, activeDeliverySeq, expiresAt, ...trip } = await trx
    .deleteFrom('quotes')
    .where('id', '=', quoteId)
    .where('shopId', '=', shop.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('quote'));
  const { orderId } = trip;
  refuseUnapprovedShop(shop, orderId);
  // Before the expiry, because an app renews an expired quote without asking the seller.
  if (orderId === null) await refuseDuplicate(trx, trip, activeDeliverySeq);
  const hasShopMoved = pickupLat !== shop.lat || pickupLng !== shop.lng;
  if (new Date(expiresAt) <= now || hasShopMoved) throw quoteExpired();

  const id = randomUUID();
  const order =
    orderId === null ? null : await reserveOrder(trx, { id: orderId, shopId: shop.id }, id, now);
  if (order && order.total !== trip.cashToCollect) throw quoteExpired();

  const delivery = await trx
    .insertInto('deliveries')
    .values({
      ...trip,
      id,
      quoteId,
      orderNumber: order?.number,
      outsideNumber: order ? null : nextOutsideNumber(shop.id),
      foldedName: foldText(trip.customerName),
      externalRef: id,
      status: 'requested',
      confirming: true,
      events: JSON.stringify([{ status: 'requested', at: now }]),
      createdAt: now,
    })
    .returning(deliveryColumns)
    .executeTakeFirstOrThrow();
  await scheduleCheck(trx, delivery, now);
  return { delivery, quoteRef };
}
