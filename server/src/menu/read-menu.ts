import type { Product, ProductDelta, ProductList, Section } from '@warraq/domain/menu';
import type { Stage } from '@warraq/domain/school';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { MenuTable } from '../database/tables/menu';
import type { Tables } from '../database/tables/tables';
import { conflict } from '../http/errors';
import { onlyPage } from '../http/paging';
import { changedSince, currentCursor } from '../live/sync-cursor';

export const sectionColumns = ['id', 'shopId', 'nameAr', 'nameEn', 'sortOrder'] as const;

export const productColumns = [
  'id',
  'shopId',
  'sectionId',
  'name',
  'author',
  'price',
  'imageUrl',
  'description',
  'kind',
  'stage',
  'grade',
  'branch',
  'subject',
  'soldOut',
  'hidden',
  'updatedAt',
] as const;

export function selectProducts(
  db: Database,
  shopId: string,
): SelectQueryBuilder<Tables, 'products', Product> {
  return db.selectFrom('products').select(productColumns).where('shopId', '=', shopId);
}

export function listSections(db: Database, shopId: string): Promise<Section[]> {
  return db
    .selectFrom('sections')
    .select(sectionColumns)
    .where('shopId', '=', shopId)
    .orderBy('sortOrder')
    .execute();
}

export async function listProducts(db: Database, shopId: string): Promise<ProductList> {
  const syncCursor = await currentCursor(db);
  const items = await selectProducts(db, shopId).orderBy('name').orderBy('id').execute();
  return { ...onlyPage(items), syncCursor };
}

export async function listProductChanges(
  db: Database,
  shopId: string,
  since?: string | null,
): Promise<ProductDelta> {
  const syncCursor = await currentCursor(db);
  const changed = changedSince(since, syncCursor);
  if (!changed) throw conflict('cursor_expired', 'Fetch the whole list again.');
  const items = await selectProducts(db, shopId).where(changed).execute();
  const deleted = await db
    .selectFrom('menu_deletions')
    .select('id')
    .where('shopId', '=', shopId)
    .where('kind', '=', 'products')
    .where(changed)
    .execute();
  return { items, deletedIds: deleted.map(({ id }) => id), syncCursor };
}

export async function readCustomerMenu(
  db: Database,
  shopId: string,
  stage?: Stage | null,
): Promise<{ sections: Section[]; products: Product[] }> {
  let shown = selectProducts(db, shopId).where('hidden', '=', false);
  if (stage) shown = shown.where('stage', '=', stage);
  const products = await shown.orderBy('name').orderBy('id').execute();
  return { sections: await listSections(db, shopId), products };
}

/** Any write changes the sum, even one that commits after a later one. A maximum would miss that. */
export async function menuVersion(db: Database, table: MenuTable, shopId: string): Promise<string> {
  const { version } = await db
    .selectFrom(table)
    .select(sql<string>`concat(count(*), '-', sum("changedIn"))`.as('version'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  return `${shopId}-${version}`;
}
