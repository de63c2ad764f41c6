import type { Section } from '@warraq/domain/menu';
import { applySectionOrder } from '@warraq/domain/menu-changes';
import { sql } from 'kysely';

import type { Context } from '../context';
import { lockShop } from '../shops/get-shop';
import { listSections } from './read-menu';
import { refuseForeign } from './refuse-foreign';

export async function reorderSections(
  { db, live, now }: Context,
  shopId: string,
  ids: string[],
): Promise<Section[]> {
  await refuseForeign(db, 'sections', shopId, ids);
  const reordered = await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    const sections = applySectionOrder(await listSections(trx, shopId), ids);
    await trx
      .updateTable('sections')
      .set({ sortOrder: sql`array_position(${sections.map(({ id }) => id)}::uuid[], id) - 1` })
      .where('shopId', '=', shopId)
      .execute();
    return sections;
  });
  live.tell(shopId, [{ kind: 'sections' }]);
  return reordered;
}
