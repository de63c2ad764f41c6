import { limits } from '@warraq/domain/limits';
import type { Product } from '@warraq/domain/menu';
import type { NewProduct, NewProductWithId } from '@warraq/domain/menu-changes';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid, notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { refuseMissingReference } from '../http/missing-reference';
import { lockShop } from '../shops/get-shop';
import { alreadyDeleted, deletedAmong } from './deletions';
import { productColumns, selectProducts } from './read-menu';

async function refuseWithoutRoom(trx: Database, shopId: string, added: number): Promise<void> {
  const { count } = await trx
    .selectFrom('products')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  if (count + added > limits.productsPerShop) throw invalid({ name: 'too_many_products' });
}

/** All or none. One that exists is answered as it stands, and one that was deleted is left out. */
export async function createProducts(
  { db, live, now }: Context,
  shopId: string,
  items: NewProductWithId[],
): Promise<Product[]> {
  const ids = items.map(({ id }) => id);
  const products = await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    const repeated = await selectProducts(trx, shopId)
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
    const deleted = await deletedAmong(trx, 'products', ids);
    const usedIds = new Set([...repeated, ...deleted].map(({ id }) => id));
    const fresh = items.filter(({ id }) => !usedIds.has(id));
    if (fresh.length === 0) return repeated;
    await refuseWithoutRoom(trx, shopId, fresh.length);

    const added = await trx
      .insertInto('products')
      .values(fresh.map((item) => ({ ...item, shopId, updatedAt: now() })))
      .onConflict((anotherShops) => anotherShops.doNothing())
      .returning(productColumns)
      .execute()
      .catch(refuseMissingReference);
    if (added.length < fresh.length) throw notFound('product');
    return [...repeated, ...added];
  });
  live.tell(shopId, [{ kind: 'products' }]);
  return products;
}

export async function createProduct(
  context: Context,
  { id, shopId }: OwnId,
  details: NewProduct,
): Promise<Product> {
  const [product] = await createProducts(context, shopId, [{ ...details, id }]);
  if (!product) throw alreadyDeleted();
  return product;
}
