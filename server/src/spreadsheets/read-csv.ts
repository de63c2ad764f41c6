import { parseAmount } from '@warraq/domain/amount';
import { limits } from '@warraq/domain/limits';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';
import Papa from 'papaparse';

import { findHeader, HEADER_SEARCH_ROWS } from './header';
import type { Header } from './header';
import { isFilled, textOf } from './table';
import type { Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
/** Enough of a file to hold its titles and headings. */
const OPENING_LENGTH = 64 * 1024;
const ENOUGH_ROWS_TO_REFUSE = HEADER_SEARCH_ROWS + limits.productsPerShop + 1;

/** Null unless it is UTF-8: a guess would misread Windows-1256 files that mix Arabic and English. */
function decode(bytes: Buffer): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function parse(text: string, delimiter: string): Table {
  const table: Table = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data: cells, errors }, parser) => {
      number += 1;
      if (errors.length > 0) table.push({ number, cells, fault: 'broken_quotes' });
      else if (cells.some(isFilled)) table.push({ number, cells });
      if (table.length === ENOUGH_ROWS_TO_REFUSE) parser.abort();
    },
  });
  return table;
}

/** An unquoted 250,000 makes two cells, and would be read as a price of 250. */
function markSplitPrices(table: Table, header: Header): Table {
  const priceAt = header.columns.indexOf('price');
  if (priceAt === -1) return table;
  return table.map((row) => {
    const [price = '', next = ''] = row.cells.slice(priceAt, priceAt + 2).map(textOf);
    const joined = parseAmount(`${price},${next}`);
    const isSplit = joined !== null && joined % limits.price.step === 0;
    return isSplit ? { fault: 'split_price', ...row } : row;
  });
}

/** An unquoted delimiter in a value moves the cells after it under the wrong headings. */
function markOverlongRows(table: Table, header: Header): Table {
  const widths = table.filter((row) => row.number > header.number).map((row) => row.cells.length);
  // Some programs end every row with a delimiter.
  const usualWidth = Math.max(header.cells.length, Math.min(...widths));
  return table.map((row) => {
    const isOverlong =
      row.cells.length > usualWidth || row.cells.slice(header.cells.length).some(isFilled);
    return isOverlong ? { fault: 'extra_cells', ...row } : row;
  });
}

/** The file's one table, split by the delimiter under which it has a header. */
export function readCsv(bytes: Buffer): Table[] | SheetRefusal {
  const text = decode(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined) return 'sheet_encoding';
  for (const delimiter of DELIMITERS) {
    const header = findHeader(parse(text.slice(0, OPENING_LENGTH), delimiter));
    if (!header) continue;
    const table = markOverlongRows(parse(text, delimiter), header);
    return [delimiter === ',' ? markSplitPrices(table, header) : table];
  }
  return 'sheet_no_headings';
}
