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
  { id, shopId }: OwnId,
): Promise<void> {
  await refuseForeign(db, kind, shopId, [id]);
  await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    const deleted = await trx
      .deleteFrom(kind)
      .where('id', '=', id)
      .where('shopId', '=', shopId)
      .returning('id')
      .executeTakeFirst();
    if (deleted) await trx.insertInto('menu_deletions').values({ id, kind, shopId }).execute();
  });
  live.tell(shopId, [{ kind }]);
}

export function deleteProduct(context: Context, product: OwnId): Promise<void> {
  return deleteFromMenu(context, 'products', product);
}

export async function deleteSection(context: Context, section: OwnId): Promise<void> {
  try {
    await deleteFromMenu(context, 'sections', section);
  } catch (error) {
    if (!violates(error, 'section_of_same_shop')) throw error;
    const current = (await listSections(context.db, section.shopId)).find(
      ({ id }) => id === section.id,
    );
    throw conflict('section_not_empty', 'Only an empty section can be deleted.', current);
  }
}
