import type { Language } from '@warraq/domain/language';
import { sheetRefusalMessages } from '@warraq/domain/spreadsheet';
import type { ImportReport, SheetRefusal } from '@warraq/domain/spreadsheet';

import type { Context } from '../context';
import type { FileWorker } from '../gateways/file-worker';
import { Refusal } from '../http/errors';
import { listSections, selectProducts } from '../menu/read-menu';
import { lockShop } from '../shops/get-shop';
import { planImport } from './plan-import';
import type { MenuSheet } from './read-menu-sheet';
import { reportImport } from './report-import';
import { storePlan } from './store-plan';

interface ImportRequest {
  shopId: string;
  path: string;
  /** Of the report's words. The file may be in either language. */
  language: Language;
}

function refusal(code: SheetRefusal): Refusal {
  const status = code === 'sheet_too_many_rows' || code === 'sheet_too_heavy' ? 413 : 422;
  return new Refusal(status, { code, message: sheetRefusalMessages[code] });
}

async function readSheet(fileWorker: FileWorker, path: string): Promise<MenuSheet> {
  const sheet = await fileWorker.run('readMenuSheet', path);
  if (typeof sheet === 'string') throw refusal(sheet === 'too_heavy' ? 'sheet_too_heavy' : sheet);
  return sheet;
}

export async function previewImport(
  { db, fileWorker }: Context,
  { shopId, path, language }: ImportRequest,
): Promise<ImportReport> {
  const sheet = await readSheet(fileWorker, path);
  const products = await selectProducts(db, shopId).execute();
  const menu = { shopId, products, sections: await listSections(db, shopId) };
  return reportImport(planImport(sheet, menu), menu, language);
}

/** All or nothing: with one problem in the file, nothing is added or updated. */
export async function applyImport(
  { db, fileWorker, live, now }: Context,
  { shopId, path, language }: ImportRequest,
): Promise<ImportReport> {
  const sheet = await readSheet(fileWorker, path);
  const report = await db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    // Locked, so that a phone's edit waits its turn instead of being written over.
    const products = await selectProducts(trx, shopId).forNoKeyUpdate().execute();
    const menu = { shopId, products, sections: await listSections(trx, shopId) };
    const plan = planImport(sheet, menu);
    if (plan.problems.length > 0) {
      return reportImport({ ...plan, additions: [], updates: [], newSections: [] }, menu, language);
    }
    await storePlan(trx, plan, shopId, now());
    return reportImport(plan, menu, language);
  });
  if (report.added + report.updated > 0)
    live.tell(shopId, [{ kind: 'sections' }, { kind: 'products' }]);
  return report;
}
