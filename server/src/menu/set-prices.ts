import type { NewPrice } from '@warraq/domain/menu-changes';
import { sql } from 'kysely';

import type { Context } from '../context';
import { lockShop } from '../shops/get-shop';

/** A product that is gone, or another shop's, is passed over. */
export async function setPrices(
  { db, live, now }: Context,
  shopId: string,
  prices: NewPrice[],
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    await sql`
      update products set price = wanted.price, "updatedAt" = ${now()}
      from unnest(
        ${prices.map(({ id }) => id)}::uuid[], ${prices.map(({ price }) => price)}::integer[]
      ) as wanted (id, price)
      where products.id = wanted.id and "shopId" = ${shopId} and products.price <> wanted.price
    `.execute(trx);
  });
  live.tell(shopId, [{ kind: 'products' }]);
}
