import type { BulkProductChanges } from '@warraq/domain/menu-changes';
import { sql } from 'kysely';

import type { Context } from '../context';
import { refuseMissingReference } from '../http/missing-reference';
import { lockShop } from '../shops/get-shop';
import { refuseForeign } from './refuse-foreign';

export async function updateSeveralProducts(
  { db, live, now }: Context,
  shopId: string,
  { ids, ...changes }: BulkProductChanges,
): Promise<void> {
  await refuseForeign(db, 'products', shopId, ids);
  await db.transaction().execute(async (trx) => {
    // Two of these, or one and an import, would lock the same rows in different orders.
    await lockShop(trx, shopId, now());
    await trx
      .updateTable('products')
      .set({ ...changes, updatedAt: now() })
      .where('id', '=', sql<string>`any(${ids})`)
      .where('shopId', '=', shopId)
      .execute()
      .catch(refuseMissingReference);
  });
  live.tell(shopId, [{ kind: 'products' }]);
}
