import type { Page } from '@warraq/domain/api';
import { deliverySegments } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { choiceField, recordOf, textField } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { InferType } from 'yup';

import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { pagingFields, toPage } from '../http/paging';
import { customerSearch } from '../orders/customer-search';

const ABOVE_ANY_SEQ = 1_000_000_000_000;

export const deliveriesQuery = recordOf({
  ...pagingFields,
  segment: choiceField(deliverySegments).nullable().optional(),
  q: textField('name').nullable().optional(),
});

export const deliveryColumns = [
  'id',
  'shopId',
  'orderId',
  'orderNumber',
  'outsideNumber',
  'externalRef',
  'status',
  'confirming',
  'bookingProblem',
  'customerName',
  'customerPhone',
  'addressText',
  'lat',
  'lng',
  'cashToCollect',
  'cashCollected',
  'fee',
  'addedFee',
  'driverName',
  'driverPhone',
  'note',
  'endReason',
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

/** Active ones first, or in a search the best matches; and among equals the newest. */
export async function listDeliveries(
  db: Database,
  shopId: string,
  { segment, q, cursor, limit }: InferType<typeof deliveriesQuery>,
): Promise<Page<Delivery>> {
  const search = q ? customerSearch(q, sql`coalesce("orderNumber", "outsideNumber")`) : null;
  const place = search
    ? sql<number>`(${search.rank}) * ${sql.lit(ABOVE_ANY_SEQ)} + seq`
    : sql.ref<number>('listRank');
  let query = db
    .selectFrom('deliveries')
    .select([...deliveryColumns, place.as('place')])
    .where('shopId', '=', shopId);
  if (segment) query = query.where('endedAt', segment === 'active' ? 'is' : 'is not', null);
  if (search) query = query.where(search.matches);
  if (cursor) query = query.where(place, '<', cursor);
  const rows = await query
    .orderBy('place', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.place);
  return { items: items.map(({ place, ...delivery }) => delivery), nextCursor };
}

/** Call it under the shop's lock, or the quote may book one a moment later. */
export function deliveryBookedBy(
  trx: Database,
  shopId: string,
  quoteId: string,
): Promise<Delivery | undefined> {
  return trx
    .selectFrom('deliveries')
    .select(deliveryColumns)
    .where('quoteId', '=', quoteId)
    .where('shopId', '=', shopId)
    .executeTakeFirst();
}

export function latestActiveDeliveryTo(
  db: Database,
  { shopId, customerPhone }: Pick<Delivery, 'shopId' | 'customerPhone'>,
): Promise<{ id: string; seq: number } | undefined> {
  return db
    .selectFrom('deliveries')
    .select(['id', 'seq'])
    .where('shopId', '=', shopId)
    .where('endedAt', 'is', null)
    .where('customerPhone', '=', customerPhone)
    .orderBy('seq', 'desc')
    .executeTakeFirst();
}
