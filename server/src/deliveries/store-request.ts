import { randomUUID } from 'node:crypto';

import type { Delivery } from '@warraq/domain/delivery';
import type { Shop } from '@warraq/domain/shop';

import type { Database } from '../database/connect';
import { conflict, notFound } from '../http/errors';
import { scheduleCheck } from './check-schedule';
import { reserveOrder } from './linked-order';
import { deliveryColumns } from './read-deliveries';
import { refuseUnapprovedShop } from './refusals';

/** Spends a quote on a delivery that the company has yet to hear of. */
export async function storeRequest(
  trx: Database,
  shop: Shop,
  quoteId: string,
  now: Date,
): Promise<{ delivery: Delivery; quoteRef: string }> {
  const { quoteRef, pickupLat, pickupLng, expiresAt, ...trip } = await trx
    .deleteFrom('quotes')
    .where('id', '=', quoteId)
    .where('shopId', '=', shop.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('quote'));
  refuseUnapprovedShop(shop, trip.orderId);
  const hasShopMoved = pickupLat !== shop.lat || pickupLng !== shop.lng;
  if (new Date(expiresAt) <= now || hasShopMoved) {
    throw conflict('quote_expired', 'The quote no longer holds. Ask for a new one.');
  }

  const id = randomUUID();
  const order =
    trip.orderId === null
      ? null
      : await reserveOrder(trx, { id: trip.orderId, shopId: shop.id }, id, now);
  const delivery = await trx
    .insertInto('deliveries')
    .values({
      ...trip,
      id,
      quoteId,
      orderNumber: order?.number,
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
