import type { Shop } from '@warraq/domain/shop';
import { applyShopChanges } from '@warraq/domain/shop-changes';
import type { ShopChanges } from '@warraq/domain/shop-changes';

import type { Context } from '../context';
import { refuseMissingReference } from '../http/missing-reference';
import { asOf, lockShop } from './get-shop';

export async function updateShop(
  { db, live, now }: Context,
  shopId: string,
  changes: ShopChanges,
): Promise<Shop> {
  const updated = await db.transaction().execute(async (trx) => {
    const shop = applyShopChanges(await lockShop(trx, shopId, now()), changes);
    await trx
      .updateTable('shops')
      .set({
        ...changes,
        isOpen: shop.isOpen,
        pausedUntil: shop.pausedUntil,
        hours: JSON.stringify(shop.hours),
      })
      .where('id', '=', shopId)
      .execute()
      .catch(refuseMissingReference);
    return shop;
  });
  live.tell(shopId, [{ kind: 'shop' }]);
  return asOf(updated, now());
}
