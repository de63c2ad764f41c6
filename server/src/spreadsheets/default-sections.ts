import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { cleanLine } from '@warraq/domain/text';

import type { PickedTable } from './pick-product-rows';
import { cellIn, textOf } from './table';
import type { MatchedTable, Row } from './table';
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
function isWrittenOnce(sections: string[]): boolean {
  return sections.every((section, at) => section === '' || section !== sections[at - 1]);
}

/** The section that each row takes if it names none. The seller's choice comes first. */
export function defaultSectionsOf(
  table: PickedTable,
  choices: ImportChoices,
): Map<Row, string | undefined> {
  const rows = table.productsWithHidden;
  const sections = rows.map((row) => cleanLine(textOf(cellIn(table, row, 'section'))));
  const carriesDown = choices.section === undefined && isWrittenOnce(sections);
  const chosen = choices.section ?? (choices.sectionFrom && table.sheet.name);
  let defaultSection = chosen ?? tellingSheetName(table);
  return new Map(
    rows.map((row, at) => {
      if (!chosen && row.heading !== rows[at - 1]?.heading) defaultSection = row.heading;
      if (carriesDown && sections[at]) defaultSection = sections[at];
      return [row, defaultSection];
    }),
  );
}
