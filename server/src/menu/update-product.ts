import type { Product } from '@warraq/domain/menu';
import { applyProductChanges, schoolErrors } from '@warraq/domain/menu-changes';
import type { ProductChanges } from '@warraq/domain/menu-changes';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid, notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { refuseMissingReference } from '../http/missing-reference';
import { productColumns, selectProducts } from './read-menu';

const schoolFields = ['kind', 'stage', 'grade', 'branch', 'subject'];

function store(
  db: Database,
  { id, shopId }: OwnId,
  changes: ProductChanges,
  now: Date,
): Promise<Product> {
  return db
    .updateTable('products')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', id)
    .where('shopId', '=', shopId)
    .returning(productColumns)
    .executeTakeFirstOrThrow(() => notFound('product'))
    .catch(refuseMissingReference);
}

/** School details that the request leaves out are cleared if they no longer fit; those it names must fit. */
async function withSchoolDetails(
  trx: Database,
  { id, shopId }: OwnId,
  changes: ProductChanges,
): Promise<ProductChanges> {
  const current = await selectProducts(trx, shopId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('product'));
  const { kind, stage, grade, branch, subject } = applyProductChanges(current, changes);
  const completed = { stage, grade, branch, subject, ...changes };
  const errors = schoolErrors(kind, completed);
  if (Object.keys(errors).length > 0) throw invalid(errors);
  return completed;
}

export async function updateProduct(
  { db, live, now }: Context,
  own: OwnId,
  changes: ProductChanges,
): Promise<Product> {
  const product = schoolFields.some((name) => name in changes)
    ? await db
        .transaction()
        .execute(async (trx) => store(trx, own, await withSchoolDetails(trx, own, changes), now()))
    : await store(db, own, changes, now());
  live.tell(own.shopId, [{ kind: 'products' }]);
  return product;
}
