import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import type { MenuRow } from './read-row';
import type { MatchedTable } from './table';
import { wordsOf } from './words';

/** A sheet called Sheet1 or قائمة الأسعار says nothing about its products. */
const EMPTY_SHEET_NAMES = wordsOf(
  'Sheet Worksheet Table Page Data List Price Prices Menu Products Items ورقة جدول صفحة بيانات قائمة أسعار منتجات مواد',
);

function sectionFromSheet({ sheet, columns }: MatchedTable, isChosen: boolean): string | undefined {
  const words = wordsOf(sheet.name?.replace(/\p{N}/gu, '') ?? '');
  const isTelling = words.length > 0 && !words.some((word) => EMPTY_SHEET_NAMES.includes(word));
  return isChosen || (isTelling && !columns.includes('section')) ? sheet.name : undefined;
}

/** A section written only on the first row of each group, as merged cells are saved in CSV. */
function isWrittenOnce(rows: MenuRow[]): boolean {
  return rows.every(
    ({ section }, at) => section === undefined || section !== rows[at - 1]?.section,
  );
}

/** Gives a table's rows the section that they take if they name none. */
export function withDefaultSections(
  table: MatchedTable,
  rows: MenuRow[],
  choices: ImportChoices,
): MenuRow[] {
  const carriesDown = choices.section === undefined && isWrittenOnce(rows);
  let defaultSection = choices.section ?? sectionFromSheet(table, choices.sectionFrom === 'sheets');
  return rows.map((row) => {
    if (carriesDown) defaultSection = row.section ?? defaultSection;
    return { ...row, defaultSection };
  });
}
