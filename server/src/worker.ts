// The entry of the file worker's thread: each export is a task that gateways/file-worker.ts runs.
import { readFile } from 'node:fs/promises';

import type { Language } from '@warraq/domain/language';

import { countPdfPages } from './printing/count-pdf-pages';
import { readMenuSheet } from './spreadsheets/read-menu-sheet';
import type { Menu } from './spreadsheets/sheet-product';
import { writeWorkbook } from './spreadsheets/write-workbook';

export async function countPages(path: string): ReturnType<typeof countPdfPages> {
  return countPdfPages(await readFile(path));
}

export async function readSheet(path: string): ReturnType<typeof readMenuSheet> {
  return readMenuSheet(await readFile(path));
}

export function writeSheet(input: { menu: Menu; language: Language }): Promise<Uint8Array> {
  return writeWorkbook(input.menu, input.language);
}
