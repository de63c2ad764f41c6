import type { Language } from '@warraq/domain/language';

import type { Context } from '../context';
import { withMenuCopy } from './copy-menu';

export async function exportMenu(
  { db, fileWorker }: Context,
  shopId: string,
  language: Language,
): Promise<Buffer> {
  const workbook = await withMenuCopy(db, shopId, (menuPath) =>
    fileWorker.run('writeWorkbook', { menuPath, language }),
  );
  if (workbook === 'too_heavy') throw new Error('Writing a workbook overran the file worker');
  return workbook;
}
