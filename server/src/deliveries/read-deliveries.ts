import type { Page } from '@warraq/domain/api';
import type { Delivery } from '@warraq/domain/delivery';

import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';

export const deliveryColumns = [
  'id',
  'shopId',
  'orderId',
  'orderNumber',
  'externalRef',
  'status',
  'confirming',
  'customerName',
  'customerPhone',
  'addressText',
  'lat',
  'lng',
  'cashToCollect',
  'fee',
  'driverName',
  'driverPhone',
  'note',
  'events',
  'createdAt',
] as const;

export function getDelivery(db: Database, { id, shopId }: OwnId): Promise<Delivery> {
  return db
    .selectFrom('deliveries')
    .select(deliveryColumns)
    .where('id', '=', id)
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow(() => notFound('delivery'));
}

/** Active ones first, then the rest; the newest first in each. */
export async function listDeliveries(
  db: Database,
  shopId: string,
  { cursor, limit }: Paging,
): Promise<Page<Delivery>> {
  let query = db
    .selectFrom('deliveries')
    .select([...deliveryColumns, 'listRank'])
    .where('shopId', '=', shopId);
  if (cursor) query = query.where('listRank', '<', cursor);
  const rows = await query
    .orderBy('listRank', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ listRank }) => listRank);
  return { items: items.map(({ listRank, ...delivery }) => delivery), nextCursor };
}
