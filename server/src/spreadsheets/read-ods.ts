// SheetJS reads the cells of an .ods file, but not which of its sheets and rows are hidden.
import type { SheetRefusal } from '@warraq/domain/spreadsheet';

import { readWorkbook } from './read-workbook';
import type { Row, Sheet } from './table';

function hiddenOdsSheets(content: string): boolean[] {
  const hiding = /style:name="([^"]+)"[^<]*<style:table-properties[^>]*table:display="false"/g;
  const hiddenStyles = Array.from(content.matchAll(hiding), ([, name]) => name);
  return Array.from(content.matchAll(/<table:table [^>]*>/g), ([tag]) =>
    hiddenStyles.includes(/table:style-name="([^"]+)"/.exec(tag)?.[1]),
  );
}

function withHiddenMarked(rows: Row[], sheetXml: string): Row[] {
  const hidden = new Array<boolean>(rows.at(-1)?.number ?? 0);
  let start = 0;
  for (const [tag] of sheetXml.matchAll(/<table:table-row(?: [^>]*)?\/?>/g)) {
    const end = start + Number(/table:number-rows-repeated="(\d+)"/.exec(tag)?.[1] ?? 1);
    if (/table:visibility="(collapse|filter)"/.test(tag)) hidden.fill(true, start, end);
    start = end;
  }
  return rows.map((row) => ({ ...row, isHidden: hidden[row.number - 1] }));
}

/** `content` is the text of the archive's content.xml. */
export function readOds(bytes: Buffer, content: string): Sheet[] | SheetRefusal {
  // With styles, the library would build each of the millions of empty cells that a sheet repeats.
  const sheets = readWorkbook(bytes, { withStyles: false });
  if (typeof sheets === 'string') return sheets;
  const hidden = hiddenOdsSheets(content);
  const [, ...sheetXmls] = content.split('<table:table ');
  return sheets.map((sheet, at) => ({
    ...sheet,
    isHidden: hidden[at],
    rows: withHiddenMarked(sheet.rows, sheetXmls[at] ?? ''),
  }));
}
