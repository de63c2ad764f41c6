import Papa from 'papaparse';

import { findTables } from './find-tables';
import { isHeader } from './headings';
import { isFilled, textCell } from './table';
import type { Row, Sheet } from './table';

/** The comma is last, since a file with another delimiter may still write 1,500. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Enough of a file to hold its titles, its headings and some products. */
const OPENING = { rows: 60, characters: 64 * 1024 };

/** Two bare " typed as ditto marks quote what lies between them: a delimiter, or a row's worth of cells. */
function hasQuotedByAccident(texts: string[], delimiter: string): boolean {
  return texts.some((text) => {
    const isCutAtDelimiter = text.startsWith(delimiter) || text.endsWith(delimiter);
    const holdsRow = text.includes('\n') && text.split(delimiter).length >= texts.length;
    return text === delimiter || (isCutAtDelimiter && holdsRow);
  });
}

function parse(text: string, delimiter: string, maxRows: number): Sheet {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }, parser) => {
      number += 1;
      const hasBrokenQuotes = errors.length > 0 || hasQuotedByAccident(data, delimiter);
      const row = { number, cells: data.map(textCell), hasBrokenQuotes };
      if (row.hasBrokenQuotes || row.cells.some(isFilled)) rows.push(row);
      if (rows.length === maxRows) parser.abort();
    },
  });
  return { delimiter, rows };
}

function tableRowsIn(sheet: Sheet): number {
  return findTables(sheet)
    .flatMap((table) => table.rows)
    .filter((row) => row.cells.length > 1).length;
}

/** The delimiter under which the file has headings that we know, or else the longest table. */
function delimiterOf(text: string): string {
  const openings = DELIMITERS.map((delimiter) => parse(text, delimiter, OPENING.rows));
  const best =
    openings.find(({ rows }) => rows.some(isHeader)) ??
    openings.toSorted((first, second) => tableRowsIn(second) - tableRowsIn(first))[0];
  return best?.delimiter ?? ',';
}

/** Stops after `maxRows` filled rows. */
export function readCsv(text: string, maxRows: number): Sheet {
  const lines = text.replace(/\r\n?/g, '\n');
  return parse(lines, delimiterOf(lines.slice(0, OPENING.characters)), maxRows);
}
