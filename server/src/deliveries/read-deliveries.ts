import type { Page } from '@warraq/domain/api';
import { deliverySegments } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { choiceField, recordOf } from '@warraq/domain/fields';
import type { InferType } from 'yup';

import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { pagingFields, toPage } from '../http/paging';

export const deliveriesQuery = recordOf({
  ...pagingFields,
  segment: choiceField(deliverySegments).nullable().optional(),
});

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
  'revision',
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
  { segment, cursor, limit }: InferType<typeof deliveriesQuery>,
): Promise<Page<Delivery>> {
  let query = db
    .selectFrom('deliveries')
    .select([...deliveryColumns, 'listRank'])
    .where('shopId', '=', shopId);
  if (segment) query = query.where('endedAt', segment === 'active' ? 'is' : 'is not', null);
  if (cursor) query = query.where('listRank', '<', cursor);
  const rows = await query
    .orderBy('listRank', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ listRank }) => listRank);
  return { items: items.map(({ listRank, ...delivery }) => delivery), nextCursor };
}
