import type { Bill } from '@warraq/domain/order';
import { foldText } from '@warraq/domain/text';
import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { trackedOrderColumns } from './get-order';
import type { TrackedOrder } from './get-order';
import { printFileIds } from './order-request';
import type { OrderRequest } from './order-request';

const columns = sql.join(trackedOrderColumns.map((column) => sql.id(column)));

interface NewOrder {
  request: OrderRequest;
  bill: Bill;
  /** The shop's stamp when the order was judged and priced. */
  shopChangedIn: number;
  now: Date;
}

/**
 * Stores nothing if the shop has changed since. It is one statement so that the shop's row, which
 * numbers its orders, stays locked for no round trip.
 */
export async function storeOrder(
  db: Database,
  { request, bill, shopChangedIn, now }: NewOrder,
): Promise<TrackedOrder | undefined> {
  const { id, shopId, customerName, customerPhone, addressText, lat, lng } = request;
  const { rows } = await sql<TrackedOrder>`
    with shop as (
      update shops set "lastOrderNumber" = "lastOrderNumber" + 1
      where id = ${shopId} and "changedIn" = ${shopChangedIn}
      returning id, "lastOrderNumber"
    ), placed as (
      insert into orders (
        id, "shopId", number, status, segment,
        "statusEvents", "createdAt", "updatedAt",
        items, subtotal, "deliveryFee", total, "customerNote",
        "customerName", "foldedName", "customerPhone", "addressText", lat, lng
      )
      select
        ${id}, shop.id, shop."lastOrderNumber", 'new', 'new',
        ${JSON.stringify([{ status: 'new', at: now }])}, ${now}, ${now},
        ${JSON.stringify(bill.items)}, ${bill.subtotal}, ${bill.deliveryFee}, ${bill.total},
        ${request.customerNote ?? null},
        ${customerName}, ${foldText(customerName)}, ${customerPhone}, ${addressText}, ${lat}, ${lng}
      from shop
      returning ${columns}
    ), notification as (
      insert into notifications ("shopId", "refId", "createdAt", facts)
      select "shopId", id, "createdAt",
        jsonb_build_object('kind', 'new_order', 'orderNumber', number, 'total', total)
      from placed
    ), files as (
      insert into order_print_files ("orderId", "fileId")
      select id, unnest(${printFileIds(request)}::uuid[]) from placed
    )
    select ${columns} from placed
  `.execute(db);
  return rows[0];
}
