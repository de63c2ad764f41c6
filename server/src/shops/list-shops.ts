import type { Page } from '@warraq/domain/api';
import { availabilityOf } from '@warraq/domain/availability';
import type { Shop, ShopStatus } from '@warraq/domain/shop';

import type { Context } from '../context';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';
import { asOf, selectShops } from './get-shop';

interface ShopsQuery extends Paging {
  status?: ShopStatus | null;
}

interface ListedShop {
  seq: number;
  shop: Shop;
}

const SCAN_BATCH = 200;

async function readShops(
  { db, now }: Context,
  { status, cursor, limit }: ShopsQuery,
): Promise<ListedShop[]> {
  let query = selectShops(db)
    .select('seq')
    .where('seq', '>', cursor ?? 0);
  if (status) query = query.where('status', '=', status);
  const rows = await query.orderBy('seq').limit(limit).execute();
  return rows.map(({ seq, ...shop }) => ({ seq, shop: asOf(shop, now()) }));
}

function toShopPage(rows: ListedShop[], limit: number): Page<Shop> {
  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => seq);
  return { items: items.map(({ shop }) => shop), nextCursor };
}

export async function listShops(context: Context, query: ShopsQuery): Promise<Page<Shop>> {
  return toShopPage(await readShops(context, { ...query, limit: query.limit + 1 }), query.limit);
}

/** Hours are judged by the domain's rule and not in SQL, so this reads on until the page is full. */
export async function listOpenShops(
  context: Context,
  { cursor, limit }: Paging,
): Promise<Page<Shop>> {
  const open: ListedShop[] = [];
  let batch: ListedShop[] = [];
  do {
    batch = await readShops(context, {
      status: 'approved',
      cursor: batch.at(-1)?.seq ?? cursor,
      limit: SCAN_BATCH,
    });
    open.push(...batch.filter(({ shop }) => availabilityOf(shop, context.now()).state === 'open'));
  } while (batch.length === SCAN_BATCH && open.length <= limit);
  return toShopPage(open, limit);
}
