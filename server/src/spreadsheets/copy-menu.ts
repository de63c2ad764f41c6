import { appendFile } from 'node:fs/promises';

import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { listSections } from '../menu/read-menu';
import { withTemporaryFile } from '../uploads/temporary-file';
import { PAGE_SIZE, storedFields } from './sheet-product';
import type { Menu, MenuProduct } from './sheet-product';

/** Exports have had codes since this migration ran. */
const upgradedAt = sql<Date>`(select timestamp::timestamptz from kysely_migration where name = '012-imports')`;

async function* partsOfMenu(db: Database, shopId: string): AsyncGenerator<Partial<Menu>> {
  const products = db
    .selectFrom('products')
    .leftJoin('imported_rows', 'productId', 'id')
    .select(['id', ...storedFields, 'exportCode as lastImportedCode'])
    .select(sql<boolean>`"updatedAt" > ${upgradedAt}`.as('changedSinceUpgrade'))
    .where('shopId', '=', shopId);
  await sql`declare menu cursor for ${products}`.execute(db);
  for (;;) {
    const page = await sql<MenuProduct>`fetch ${sql.lit(PAGE_SIZE)} from menu`.execute(db);
    yield { products: page.rows };
    if (page.rows.length < PAGE_SIZE) break;
  }

  const deleted = await db
    .selectFrom('menu_deletions')
    .select('id')
    .where('shopId', '=', shopId)
    .where('kind', '=', 'products')
    .execute();
  const formerNames = await db
    .selectFrom('former_section_names')
    .innerJoin('sections', 'id', 'sectionId')
    .select(['sectionId', 'name'])
    .where('shopId', '=', shopId)
    .execute();
  const sections = await listSections(db, shopId);
  yield { shopId, sections, formerNames, deletedIds: deleted.map(({ id }) => id) };
}

/**
 * Hands `work` the path of a copy of the menu, for the file worker, which has no database.
 * The copy is written a part to a line, so the server never holds a whole menu.
 */
export function withMenuCopy<Result>(
  db: Database,
  shopId: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile(async (path) => {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        for await (const part of partsOfMenu(trx, shopId)) {
          await appendFile(path, `${JSON.stringify(part)}\n`);
        }
      });
    return work(path);
  });
}
