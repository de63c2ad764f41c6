import type { Shop } from '@warraq/domain/shop';
import { sql } from 'kysely';

import { batched } from '../database/batched';
import type { Database } from '../database/connect';

const termColumns = [
  'status',
  'isOpen',
  'pausedUntil',
  'hours',
  'printingEnabled',
  'printPriceBW',
  'printPriceColor',
  'bindingPrice',
] as const;

/** What decides whether a shop takes an order, and what its printing costs. */
export type ShopTerms = Pick<Shop, (typeof termColumns)[number]> & { changedIn: number };

export type ShopTermsFinder = (shopId: string) => Promise<ShopTerms | undefined>;

/** Orders that arrive together share one query. Nothing is kept, so a pause holds at once. */
export function createShopTermsFinder(db: Database): ShopTermsFinder {
  return batched(async (shopIds: readonly string[]) => {
    const shops = await db
      .selectFrom('shops')
      .select(['id', 'changedIn', ...termColumns])
      .where('id', '=', sql<string>`any(${shopIds})`)
      .where('deletedAt', 'is', null)
      .execute();
    return shopIds.map((shopId) => shops.find(({ id }) => id === shopId));
  });
}
