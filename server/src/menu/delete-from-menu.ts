import { sql } from 'kysely';

import type { Context } from '../context';
import { violates } from '../database/errors';
import type { MenuTable } from '../database/tables/menu';
import { conflict } from '../http/errors';
import type { OwnId } from '../http/input';
import { lockShop } from '../shops/get-shop';
import { listSections } from './read-menu';
import { refuseForeign } from './refuse-foreign';

/** Deleting what is already gone succeeds, so that a phone can repeat the request. */
async function deleteFromMenu(
  { db, live, now }: Context,
  kind: MenuTable,
  shopId: string,
  ids: string[],
): Promise<void> {
  await refuseForeign(db, kind, shopId, ids);
  await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    await sql`
      with deleted as (
        delete from ${sql.table(kind)} where id = any(${ids}) and "shopId" = ${shopId} returning id
      )
      insert into menu_deletions (id, kind, "shopId") select id, ${kind}, ${shopId} from deleted
    `.execute(trx);
  });
  live.tell(shopId, [{ kind }]);
}

export function deleteProducts(context: Context, shopId: string, ids: string[]): Promise<void> {
  return deleteFromMenu(context, 'products', shopId, ids);
}

export async function deleteSection(context: Context, section: OwnId): Promise<void> {
  try {
    await deleteFromMenu(context, 'sections', section.shopId, [section.id]);
  } catch (error) {
    if (!violates(error, 'section_of_same_shop')) throw error;
    const current = (await listSections(context.db, section.shopId)).find(
      ({ id }) => id === section.id,
    );
    throw conflict('section_not_empty', 'Only an empty section can be deleted.', current);
  }
}
