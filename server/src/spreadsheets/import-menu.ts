import { sheetRefusalMessages } from '@warraq/domain/spreadsheet';
import type { ImportReport, SheetRefusal } from '@warraq/domain/spreadsheet';

import type { Context } from '../context';
import { conflict, Refusal } from '../http/errors';
import { lockShop } from '../shops/get-shop';
import { withTemporaryFile } from '../uploads/temporary-file';
import { withMenuCopy } from './copy-menu';
import type { ImportJob, PreparedImport } from './prepare-import';
import { settleImport } from './settle-import';
import { lockProducts, menuOutline, storePlan } from './store-plan';
import type { WrittenPlan } from './store-plan';

interface ImportRequest extends Omit<ImportJob, 'menuPath'> {
  shopId: string;
  /** Made on the phone for one try, so that it can ask how the try ended. */
  importId?: string;
}

const MAX_PLANS = 5;

function refusal(code: SheetRefusal): Refusal {
  const status = code === 'sheet_too_many_rows' || code === 'sheet_too_heavy' ? 413 : 422;
  return new Refusal(status, { code, message: sheetRefusalMessages[code] });
}

function interrupted(cause: string): Refusal {
  return conflict('import_interrupted', `${cause} Nothing was imported. Try again.`);
}

async function prepare(
  { db, fileWorker }: Context,
  { shopId, importId, ...job }: ImportRequest,
): Promise<PreparedImport> {
  const prepared = await withMenuCopy(db, shopId, (menuPath) =>
    fileWorker.run('prepareImport', { ...job, menuPath }),
  );
  if (typeof prepared !== 'string') return prepared;
  throw refusal(prepared === 'too_heavy' ? 'sheet_too_heavy' : prepared);
}

/** False, with nothing stored, if the menu no longer has the outline that the plan was made for. */
function store(
  { db, now }: Context,
  { shopId, importId }: ImportRequest,
  plan: WrittenPlan,
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    await lockProducts(trx, shopId);
    if ((await menuOutline(trx, shopId)) !== plan.outline) return false;
    if (importId && !(await settleImport(trx, { id: importId, shopId }, { saved: true }))) {
      throw interrupted('The phone gave this import up.');
    }
    await storePlan(trx, plan, shopId, now());
    return true;
  });
}

export async function previewImport(
  context: Context,
  request: ImportRequest,
): Promise<ImportReport> {
  return (await prepare(context, request)).report;
}

/**
 * All or nothing: with one problem in the file, nothing is added or updated. No lock is held while
 * the file waits for the worker, so the file is planned again if the menu changed meanwhile.
 */
export function applyImport(context: Context, request: ImportRequest): Promise<ImportReport> {
  return withTemporaryFile(async (planPath) => {
    for (let plans = 0; plans < MAX_PLANS; plans += 1) {
      const outline = await menuOutline(context.db, request.shopId);
      const { report, newSections } = await prepare(context, { ...request, planPath });
      if (report.problemCount > 0) {
        return { ...report, added: 0, updated: 0, additions: [], updates: [], newSections: [] };
      }
      if (!(await store(context, request, { outline, newSections, path: planPath }))) continue;
      if (report.added + report.updated > 0) {
        context.live.tell(request.shopId, [{ kind: 'sections' }, { kind: 'products' }]);
      }
      return report;
    }
    throw interrupted('The menu kept changing.');
  });
}
