import type { Delivery } from '@warraq/domain/delivery';
import type { Shop } from '@warraq/domain/shop';

import type { Context } from '../context';
import type { BookingRequest } from '../gateways/courier';
import { lockShop } from '../shops/get-shop';
import { askCourier } from './ask-courier';
import { deliveryBookedBy } from './read-deliveries';
import { changesTo, ownReport, recordReports } from './record-reports';
import { courierRefused } from './refusals';
import { storeRequest } from './store-request';

function toBookingRequest(shop: Shop, delivery: Delivery, quoteRef: string): BookingRequest {
  const { customerName, customerPhone, addressText, lat, lng, cashToCollect, note } = delivery;
  return {
    quoteRef,
    pickup: {
      name: shop.name,
      phone: shop.phone,
      addressText: shop.addressText,
      lat: shop.lat,
      lng: shop.lng,
    },
    dropoff: { name: customerName, phone: customerPhone, addressText, lat, lng },
    cashToCollect,
    note,
  };
}

/**
 * The delivery is committed before the company is called. So if no answer comes, or this server
 * dies first, it is left `confirming` and checkDueDeliveries finds out what happened.
 */
export async function bookDelivery(
  context: Context,
  shopId: string,
  quoteId: string,
): Promise<Delivery> {
  const { db, live, now } = context;
  const { delivery, request } = await db.transaction().execute(async (trx) => {
    const shop = await lockShop(trx, shopId, now());
    const earlier = await deliveryBookedBy(trx, shopId, quoteId);
    if (earlier) return { delivery: earlier, request: null };
    const { delivery, quoteRef } = await storeRequest(trx, shop, quoteId, now());
    return { delivery, request: toBookingRequest(shop, delivery, quoteRef) };
  });
  if (!request) return delivery;
  live.tell(shopId, changesTo(delivery));

  const booking = await askCourier(context, (courier) => courier.book(delivery.id, request));
  if (booking === 'unknown') return delivery;
  if (booking !== 'refused') return recordReports(context, delivery.id, booking.events);

  await recordReports(context, delivery.id, [ownReport('failed', now())], {
    sellerKnows: 'failed',
    bookingProblem: 'refused',
  });
  throw courierRefused();
}
