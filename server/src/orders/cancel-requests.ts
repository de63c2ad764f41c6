import type { Page } from '@warraq/domain/api';
import type { Order } from '@warraq/domain/order';
import { canRequestCancel } from '@warraq/domain/order-moves';
import type { NewCancelRequest } from '@warraq/domain/order-moves';
import { sql } from 'kysely';
import type { NotNull } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict } from '../http/errors';
import type { OwnId } from '../http/input';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';
import { lockOrder, orderColumns } from './get-order';

/** Null withdraws the request. One that is repeated or reworded keeps its time and its place. */
export async function setCancelRequest(
  { db, live, now }: Context,
  own: OwnId,
  request: NewCancelRequest | null,
): Promise<Order> {
  const changed = await db.transaction().execute(async (trx) => {
    const order = await lockOrder(trx, own);
    if (!canRequestCancel(order)) {
      throw conflict('order_locked', 'The order is not active, or it has a driver.', order);
    }
    const at = order.cancelRequest?.at ?? now();
    return trx
      .updateTable('orders')
      .set({
        cancelRequest: request && JSON.stringify({ note: null, ...request, at }),
        cancelRequestNumber: order.cancelRequest
          ? undefined
          : sql`nextval('cancel_request_numbers')`,
        updatedAt: now(),
      })
      .where('id', '=', own.id)
      .returning(orderColumns)
      .executeTakeFirstOrThrow();
  });
  live.tell(own.shopId, [{ kind: 'order', id: own.id }]);
  return changed;
}

/** The orders of every shop that wait for the back office, oldest request first. */
export async function listCancelRequests(
  db: Database,
  { cursor, limit }: Paging,
): Promise<Page<Order>> {
  const rows = await db
    .selectFrom('orders')
    .select([...orderColumns, 'cancelRequestNumber'])
    .where('cancelRequest', 'is not', null)
    .where('cancelRequestNumber', '>', cursor ?? 0)
    .$narrowType<{ cancelRequestNumber: NotNull }>()
    .orderBy('cancelRequestNumber')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.cancelRequestNumber);
  return { items: items.map(({ cancelRequestNumber, ...order }) => order), nextCursor };
}
