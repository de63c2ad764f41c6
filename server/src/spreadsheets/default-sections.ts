import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import type { MenuRow } from './read-row';
import type { MatchedTable } from './table';
import { wordsOf } from './words';

/** A sheet called Sheet1 or قائمة الأسعار says nothing about its products. */
const EMPTY_SHEET_NAMES = wordsOf(
  'Sheet Worksheet Table Page Data List Price Prices Menu Products Items ورقة جدول صفحة بيانات قائمة أسعار منتجات مواد',
);

function tellingSheetName({ sheet, columns }: MatchedTable): string | undefined {
  const words = wordsOf(sheet.name?.replace(/\p{N}/gu, '') ?? '');
  const isTelling = words.length > 0 && !words.some((word) => EMPTY_SHEET_NAMES.includes(word));
  return isTelling && !columns.includes('section') ? sheet.name : undefined;
}

/** A section written only on the first row of each group, as merged cells are saved in CSV. */
function isWrittenOnce(rows: MenuRow[]): boolean {
  return rows.every(
    ({ section }, at) => section === undefined || section !== rows[at - 1]?.section,
  );
}

/** Gives a table's rows the section that they take if they name none. The seller's choice comes first. */
export function withDefaultSections(
  table: MatchedTable,
  rows: MenuRow[],
  choices: ImportChoices,
): MenuRow[] {
  const carriesDown = choices.section === undefined && isWrittenOnce(rows);
  const chosen = choices.section ?? (choices.sectionFrom && table.sheet.name);
  let defaultSection = chosen ?? tellingSheetName(table);
  return rows.map((row, at) => {
    if (!chosen && row.heading !== rows[at - 1]?.heading) defaultSection = row.heading;
    if (carriesDown) defaultSection = row.section ?? defaultSection;
    return { ...row, defaultSection };
  });
}
