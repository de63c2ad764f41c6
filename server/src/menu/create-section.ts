import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';
import type { NewSection } from '@warraq/domain/menu-changes';

import type { Context } from '../context';
import { invalid, notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { lockShop } from '../shops/get-shop';
import { alreadyDeleted, deletedAmong } from './deletions';
import { listSections, sectionColumns } from './read-menu';

export async function createSection(
  { db, live, now }: Context,
  { id, shopId }: OwnId,
  names: NewSection,
): Promise<Section> {
  const section = await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    const sections = await listSections(trx, shopId);
    const repeated = sections.find((existing) => existing.id === id);
    if (repeated) return repeated;
    if ((await deletedAmong(trx, 'sections', [id])).length > 0) throw alreadyDeleted();
    if (sections.length >= limits.sectionsPerShop) throw invalid({ nameAr: 'too_many_sections' });

    return trx
      .insertInto('sections')
      .values({ ...names, id, shopId, sortOrder: (sections.at(-1)?.sortOrder ?? -1) + 1 })
      .onConflict((anotherShops) => anotherShops.doNothing())
      .returning(sectionColumns)
      .executeTakeFirstOrThrow(() => notFound('section'));
  });
  live.tell(shopId, [{ kind: 'sections' }]);
  return section;
}
