import { readFile } from 'node:fs/promises';

import type { Language } from '@warraq/domain/language';
import type { Section } from '@warraq/domain/menu';
import type { ImportReport, SheetRefusal } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import { planImport } from './plan-import';
import type { ImportPlan } from './plan-import';
import { readMenuCopy } from './read-menu-copy';
import { readMenuFile } from './read-menu-file';
import { reportImport } from './report-import';
import { changedFields } from './sheet-product';

export interface ImportJob {
  path: string;
  menuPath: string;
  choices: ImportChoices;
  /** Of the report's words. The file may be in either language. */
  language: Language;
}

/** The long lists are JSON, which the server hands to PostgreSQL without spending time on them. */
export interface ImportWrites {
  newSections: Section[];
  additions: string;
  /** Each product's id, with only the fields that change. */
  updates: string;
  importedRows: string;
}

export interface PreparedImport {
  report: ImportReport;
  writes: ImportWrites;
}

function writesOf({ newSections, additions, updates, rows }: ImportPlan): ImportWrites {
  const changes = updates.map(({ before, product }) => ({
    id: product.id,
    ...Object.fromEntries(changedFields(before, product).map((name) => [name, product[name]])),
  }));
  const importedRows = rows.flatMap(({ id, newCode }) =>
    newCode ? { productId: id, exportCode: newCode } : [],
  );
  return {
    newSections,
    additions: JSON.stringify(additions.map(({ product }) => product)),
    updates: JSON.stringify(changes),
    importedRows: JSON.stringify(importedRows),
  };
}

/** All of an import but the storing. It runs in the file worker. */
export async function prepareImport(job: ImportJob): Promise<PreparedImport | SheetRefusal> {
  const file = await readMenuFile(await readFile(job.path), job.choices);
  if (typeof file === 'string') return file;
  const menu = await readMenuCopy(job.menuPath);
  const plan = planImport(file, menu, job.choices);
  return { report: reportImport(file, plan, menu, job.language), writes: writesOf(plan) };
}
