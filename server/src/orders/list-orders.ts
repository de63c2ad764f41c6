import type { Page } from '@warraq/domain/api';
import { choiceField, recordOf, textField } from '@warraq/domain/fields';
import { orderSegments } from '@warraq/domain/order';
import type { OrderSegment } from '@warraq/domain/order';
import { sql } from 'kysely';
import type { Expression } from 'kysely';
import type { InferType } from 'yup';

import type { Database } from '../database/connect';
import { pagingFields, toPage } from '../http/paging';
import type { JsonRow } from '../http/send-json';
import { customerSearch } from './customer-search';
import type { CustomerSearch } from './customer-search';
import { orderJson } from './get-order';

export const ordersQuery = recordOf({
  ...pagingFields,
  segment: choiceField(orderSegments).nullable().optional(),
  q: textField('name').nullable().optional(),
});

const number = sql.ref('number');

/** Work in hand starts with what has waited longest, and history with what ended last. */
function sortOf(
  segment?: OrderSegment | null,
  search?: CustomerSearch,
): { keys: Expression<unknown>[]; direction: 'asc' | 'desc' } {
  if (segment === 'new' || segment === 'active') return { keys: [number], direction: 'asc' };
  if (search) return { keys: [search.rank, number], direction: 'desc' };
  return { keys: segment === 'done' ? [sql.ref('endedAt'), number] : [number], direction: 'desc' };
}

export async function listOrders(
  db: Database,
  shopId: string,
  { segment, q, cursor, limit }: InferType<typeof ordersQuery>,
): Promise<Page<JsonRow>> {
  const search = q ? customerSearch(q, number) : undefined;
  const { keys, direction } = sortOf(segment, search);
  let query = db.selectFrom('orders').select(['number', orderJson]).where('shopId', '=', shopId);
  if (segment) query = query.where('segment', '=', segment);
  if (search) query = query.where(search.matches);
  if (cursor) {
    query = query.where(
      sql`(${sql.join(keys)})`,
      direction === 'asc' ? '>' : '<',
      sql`(select ${sql.join(keys)} from orders where "shopId" = ${shopId} and number = ${cursor}::bigint)`,
    );
  }
  for (const key of keys) query = query.orderBy(key, direction);
  return toPage(await query.limit(limit + 1).execute(), limit, (order) => order.number);
}
