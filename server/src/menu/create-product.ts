import { limits } from '@warraq/domain/limits';
import type { Product } from '@warraq/domain/menu';
import type { NewProduct } from '@warraq/domain/menu-changes';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid, notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { refuseMissingReference } from '../http/missing-reference';
import { lockShop } from '../shops/get-shop';
import { productColumns, selectProducts } from './read-menu';
import { refuseDeleted } from './refuse-deleted';

async function refuseIfFull(trx: Database, shopId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('products')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  if (count >= limits.productsPerShop) throw invalid({ name: 'too_many_products' });
}

export async function createProduct(
  { db, live, now }: Context,
  { id, shopId }: OwnId,
  details: NewProduct,
): Promise<Product> {
  const product = await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    const repeated = await selectProducts(trx, shopId).where('id', '=', id).executeTakeFirst();
    if (repeated) return repeated;
    await refuseDeleted(trx, 'products', id);
    await refuseIfFull(trx, shopId);

    return trx
      .insertInto('products')
      .values({ ...details, id, shopId, updatedAt: now() })
      .onConflict((anotherShops) => anotherShops.doNothing())
      .returning(productColumns)
      .executeTakeFirstOrThrow(() => notFound('product'))
      .catch(refuseMissingReference);
  });
  live.tell(shopId, [{ kind: 'products' }]);
  return product;
}
