import type { Language } from '@warraq/domain/language';

import type { Context } from '../context';
import { listSections, selectProducts } from '../menu/read-menu';

export async function exportMenu(
  { db, fileWorker }: Context,
  shopId: string,
  language: Language,
): Promise<Buffer> {
  const products = await selectProducts(db, shopId).orderBy('name').orderBy('id').execute();
  const menu = { shopId, products, sections: await listSections(db, shopId) };
  const workbook = await fileWorker.run('writeWorkbook', { menu, language });
  if (workbook === 'too_heavy') throw new Error('Writing a workbook overran the file worker');
  return workbook;
}
