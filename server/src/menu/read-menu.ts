import type { Product, ProductDelta, ProductList, Section } from '@warraq/domain/menu';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { Tables } from '../database/tables/tables';
import { conflict } from '../http/errors';
import { onlyPage } from '../http/paging';
import { readCursor } from '../live/sync-cursor';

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

export async function listProducts(
  db: Database,
  shopId: string,
  syncCursor: string,
): Promise<ProductList> {
  const items = await selectProducts(db, shopId).orderBy('name').orderBy('id').execute();
  return { ...onlyPage(items), syncCursor };
}

export async function listProductChanges(
  db: Database,
  shopId: string,
  since?: string | null,
): Promise<ProductDelta> {
  const { cursor: syncCursor, changed } = await readCursor(db, since);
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
