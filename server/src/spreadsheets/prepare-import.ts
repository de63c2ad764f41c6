import { readFile, writeFile } from 'node:fs/promises';

import type { Language } from '@warraq/domain/language';
import type { Section } from '@warraq/domain/menu';
import type { ImportReport, SheetRefusal } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import { planImport } from './plan-import';
import type { ImportPlan } from './plan-import';
import { readMenuCopy } from './read-menu-copy';
import { readMenuFile } from './read-menu-file';
import { reportImport } from './report-import';
import { changedFields, PAGE_SIZE } from './sheet-product';

export interface ImportJob {
  path: string;
  menuPath: string;
  /** Where to write the plan for `storePlan`. A preview has none. */
  planPath?: string;
  choices: ImportChoices;
  /** Of the report's words. The file may be in either language. */
  language: Language;
}

export interface PreparedImport {
  report: ImportReport;
  newSections: Section[];
}

/** A page of the plan to a line, as JSON that the server hands to PostgreSQL unread. */
function* linesOf({ additions, updates, rows }: ImportPlan): Generator<string> {
  const importedRows = rows.flatMap(({ matches: [product], newCode }) =>
    product && newCode ? { productId: product.id, exportCode: newCode } : [],
  );
  const length = Math.max(additions.length, updates.length, importedRows.length);
  for (let start = 0; start < length; start += PAGE_SIZE) {
    const end = start + PAGE_SIZE;
    const page = {
      additions: additions.slice(start, end).map(({ product }) => product),
      updates: updates.slice(start, end).map(({ before, product }) => ({
        id: product.id,
        ...Object.fromEntries(changedFields(before, product).map((name) => [name, product[name]])),
      })),
      importedRows: importedRows.slice(start, end),
    };
    yield `${JSON.stringify(page)}\n`;
  }
}

/** All of an import but the storing. It runs in the file worker. */
export async function prepareImport(job: ImportJob): Promise<PreparedImport | SheetRefusal> {
  const file = await readMenuFile(await readFile(job.path), job.choices);
  if (typeof file === 'string') return file;
  const menu = await readMenuCopy(job.menuPath);
  const plan = planImport(file, menu, job.choices);
  if (job.planPath) await writeFile(job.planPath, linesOf(plan));
  return { report: reportImport(file, plan, menu, job.language), newSections: plan.newSections };
}
