import type { Page } from '@warraq/domain/api';
import { availabilityOf } from '@warraq/domain/availability';
import { minuteOfWeek } from '@warraq/domain/baghdad-time';
import type { Shop, ShopStatus } from '@warraq/domain/shop';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';
import { asOf, selectShops } from './get-shop';

interface ListedShop {
  seq: number;
  shop: Shop;
}

/** Reads one shop more than `limit`, as `toPage` expects. */
async function readShops(
  { db, now }: Context,
  condition: RawBuilder<boolean>,
  { cursor, limit }: Paging,
): Promise<ListedShop[]> {
  const rows = await selectShops(db)
    .select('seq')
    .where('seq', '>', cursor ?? 0)
    .where(condition)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return rows.map(({ seq, ...shop }) => ({ seq, shop: asOf(shop, now()) }));
}

function toShopPage(rows: ListedShop[], limit: number): Page<Shop> {
  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => seq);
  return { items: items.map(({ shop }) => shop), nextCursor };
}

export async function listShops(
  context: Context,
  { status, ...paging }: Paging & { status?: ShopStatus | null },
): Promise<Page<Shop>> {
  const hasStatus = status ? sql<boolean>`status = ${status}` : sql<boolean>`true`;
  return toShopPage(await readShops(context, hasStatus, paging), paging.limit);
}

/** Leaves out only the shops that are known to be closed. */
function mayBeOpen(now: Date): RawBuilder<boolean> {
  return sql`status = 'approved'
    and ("isOpen" or "pausedUntil" <= ${now})
    and ("openMinutes" is null or "openMinutes" @> ${minuteOfWeek(now)}::integer)`;
}

/** The domain's rule judges each shop that may be open, so this reads on until the page is full. */
export async function listOpenShops(
  context: Context,
  { cursor, limit }: Paging,
): Promise<Page<Shop>> {
  const now = context.now();
  const open: ListedShop[] = [];
  let batch: ListedShop[] = [];
  do {
    batch = await readShops(context, mayBeOpen(now), {
      cursor: batch.at(-1)?.seq ?? cursor,
      limit,
    });
    open.push(...batch.filter(({ shop }) => availabilityOf(shop, now).state === 'open'));
  } while (batch.length > limit && open.length <= limit);
  return toShopPage(open, limit);
}
