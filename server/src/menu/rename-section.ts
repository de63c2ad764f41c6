import type { Section } from '@warraq/domain/menu';
import type { SectionChanges } from '@warraq/domain/menu-changes';

import type { Context } from '../context';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { sectionColumns } from './read-menu';

export async function renameSection(
  { db, live }: Context,
  { id, shopId }: OwnId,
  { nameAr, nameEn }: SectionChanges,
): Promise<Section> {
  const section = await db
    .updateTable('sections')
    .set((eb) => ({ nameAr: nameAr ?? eb.ref('nameAr'), nameEn }))
    .where('id', '=', id)
    .where('shopId', '=', shopId)
    .returning(sectionColumns)
    .executeTakeFirstOrThrow(() => notFound('section'));
  live.tell(shopId, [{ kind: 'sections' }]);
  return section;
}
