import { availabilityOf } from '@warraq/domain/availability';
import { billFor } from '@warraq/domain/order';
import type { Bill } from '@warraq/domain/order';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict, notFound, overloaded } from '../http/errors';
import { refuseMissingReference } from '../http/missing-reference';
import { findTrackedOrder } from './get-order';
import type { TrackedOrder } from './get-order';
import type { OrderRequest } from './order-request';
import { priceItems } from './price-items';
import type { ShopTerms } from './shop-terms';
import { storeOrder } from './store-order';

async function drawUpBill(db: Database, shop: ShopTerms, request: OrderRequest): Promise<Bill> {
  const { deliveryFee, expectedTotal } = request;
  const bill = billFor(await priceItems(db, shop, request), deliveryFee);
  if ((expectedTotal ?? bill.total) !== bill.total) {
    throw conflict('price_changed', `The total is now ${bill.total}.`, bill);
  }
  return bill;
}

async function placeNewOrder(
  context: Context,
  request: OrderRequest,
  now: Date,
  hasSenderLeft: () => boolean,
): Promise<TrackedOrder> {
  const { db, findShopTerms } = context;
  const shop = await findShopTerms(request.shopId);
  if (!shop) throw notFound('shop');
  if (availabilityOf(shop, now).state !== 'open') {
    throw conflict('shop_closed', 'The shop is not taking orders now.');
  }
  const bill = await drawUpBill(db, shop, request);
  // The customer has been told that it failed, so the shop must not prepare it.
  if (hasSenderLeft()) throw overloaded();
  const order = await storeOrder(db, { request, bill, shopChangedIn: shop.changedIn, now });
  // The shop changed meanwhile, perhaps by pausing, so the order is judged again.
  return order ?? placeNewOrder(context, request, now, hasSenderLeft);
}

export async function placeOrder(
  context: Context,
  request: OrderRequest,
  hasSenderLeft = (): boolean => false,
): Promise<TrackedOrder> {
  const { db, live, now } = context;
  try {
    const order = await placeNewOrder(context, request, now(), hasSenderLeft);
    live.tell(order.shopId, [{ kind: 'order', id: order.id }, { kind: 'notifications' }]);
    return order;
  } catch (error) {
    // A repeated id gets its order, whether the id was refused or the shop has closed since.
    const placed = await findTrackedOrder(db, request.id);
    if (placed?.shopId === request.shopId) return placed;
    if (placed) throw conflict('id_taken', 'An order for another shop has this id.');
    return refuseMissingReference(error);
  }
}
