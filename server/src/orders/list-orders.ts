import type { Page } from '@warraq/domain/api';
import { choiceField, recordOf, textField } from '@warraq/domain/fields';
import { orderSegments } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { compactPhone } from '@warraq/domain/phone';
import { searchWords } from '@warraq/domain/text';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { InferType } from 'yup';

import type { Database } from '../database/connect';
import { pagingFields, toPage } from '../http/paging';
import { orderColumns } from './get-order';

export const ordersQuery = recordOf({
  ...pagingFields,
  segment: choiceField(orderSegments).nullable().optional(),
  q: textField('name').nullable().optional(),
});

// Fewer digits than this would match most phones.
const SHORTEST_PHONE_PART = 4;

function digitsCondition(digits: string): RawBuilder<boolean> {
  const isNumber = sql<boolean>`number::text = ${digits}`;
  if (digits.length < SHORTEST_PHONE_PART) return isNumber;
  const asDialledInIraq = digits.replace(/^(?:\+964|00964|964(?=0?7\d{9}$))0?/, '0');
  return sql<boolean>`(${isNumber} or strpos(replace("customerPhone", '+964', '0'), ${asDialledInIraq}) > 0)`;
}

/** `#42` is an order's number, other digits are a number or part of a phone, and words are a name. */
function searchCondition(search: string): RawBuilder<boolean> {
  const compact = compactPhone(search);
  if (/^#\d+$|^\d+#$/.test(compact))
    return sql<boolean>`number::text = ${compact.replace('#', '')}`;
  if (/^\+?\d+$/.test(compact)) return digitsCondition(compact);
  const hasWords = searchWords(search).map((word) => sql`strpos("foldedName", ${word}) > 0`);
  return sql<boolean>`${sql.join([sql`true`, ...hasWords], sql` and `)}`;
}

export async function listOrders(
  db: Database,
  shopId: string,
  { segment, q, cursor, limit }: InferType<typeof ordersQuery>,
): Promise<Page<Order>> {
  // Work in hand starts with what has waited longest, and history with the latest.
  const oldestFirst = segment === 'new' || segment === 'active';
  let query = db.selectFrom('orders').select(orderColumns).where('shopId', '=', shopId);
  if (segment) query = query.where('segment', '=', segment);
  if (q) query = query.where(searchCondition(q));
  if (cursor)
    query = query.where('number', oldestFirst ? '>' : '<', sql<number>`${cursor}::bigint`);
  const rows = await query
    .orderBy('number', oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (order) => order.number);
}
