import { availabilityOf } from '@warraq/domain/availability';
import type { Order } from '@warraq/domain/order';
import { foldText } from '@warraq/domain/text';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict } from '../http/errors';
import { refuseMissingReference } from '../http/missing-reference';
import { getShop } from '../shops/get-shop';
import { findTrackedOrder, trackedOrderColumns } from './get-order';
import type { TrackedOrder } from './get-order';
import { printFileIds } from './order-request';
import type { OrderRequest } from './order-request';
import { priceItems } from './price-items';

type Bill = Pick<Order, 'items' | 'subtotal' | 'deliveryFee' | 'total'>;

async function drawUpBill(db: Database, request: OrderRequest, now: Date): Promise<Bill> {
  const shop = await getShop(db, request.shopId, now);
  if (availabilityOf(shop, now).state !== 'open')
    throw conflict('shop_closed', 'The shop is not taking orders now.');

  const items = await priceItems(db, shop, request);
  const subtotal = items.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0);
  const bill = {
    items,
    subtotal,
    deliveryFee: request.deliveryFee,
    total: subtotal + request.deliveryFee,
  };
  if ((request.expectedTotal ?? bill.total) !== bill.total)
    throw conflict('price_changed', `The total is now ${bill.total}.`, bill);
  return bill;
}

/** One statement, so that the shop's row, which numbers its orders, is locked for no round trip. */
function store(db: Database, request: OrderRequest, bill: Bill, now: Date): Promise<TrackedOrder> {
  const { expectedTotal, ...customerOrder } = request;
  return db
    .with('shop', (query) =>
      query
        .updateTable('shops')
        .set((eb) => ({ lastOrderNumber: eb('lastOrderNumber', '+', 1) }))
        .where('id', '=', request.shopId)
        .where('deletedAt', 'is', null)
        .returning('lastOrderNumber'),
    )
    .with('notification', (query) =>
      query.insertInto('notifications').values({
        shopId: request.shopId,
        refId: request.id,
        facts: sql`(
          select jsonb_build_object('kind', 'new_order', 'orderNumber', "lastOrderNumber", 'total', ${bill.total}::bigint)
          from shop
        )`,
        createdAt: now,
      }),
    )
    .with('files', (query) =>
      query
        .insertInto('order_print_files')
        .columns(['orderId', 'fileId'])
        .expression(sql`select ${request.id}::uuid, unnest(${printFileIds(request)}::uuid[])`),
    )
    .insertInto('orders')
    .values((eb) => ({
      ...customerOrder,
      ...bill,
      items: JSON.stringify(bill.items),
      number: eb.selectFrom('shop').select('lastOrderNumber'),
      foldedName: foldText(request.customerName),
      status: 'new',
      segment: 'new',
      statusEvents: JSON.stringify([{ status: 'new', at: now }]),
      createdAt: now,
      updatedAt: now,
    }))
    .returning(trackedOrderColumns)
    .executeTakeFirstOrThrow();
}

export async function placeOrder(
  { db, live, now }: Context,
  request: OrderRequest,
): Promise<TrackedOrder> {
  try {
    const order = await store(db, request, await drawUpBill(db, request, now()), now());
    live.tell(order.shopId, [{ kind: 'order', id: order.id }, { kind: 'notifications' }]);
    return order;
  } catch (error) {
    // A repeated id gets its order, whether the id was refused or the shop has closed since.
    const placed = await findTrackedOrder(db, request.id);
    if (placed?.shopId === request.shopId) return placed;
    if (placed) throw conflict('id_taken', 'An order for another shop has this id.');
    // A shop that was deleted meanwhile gives the order no number, and this answers 404.
    await getShop(db, request.shopId, now());
    return refuseMissingReference(error);
  }
}
