import { columnNamed } from './headings';
import { figureIn, isFilled, isWords, loneWords, looksLikePrice, textOf } from './table';
import type { Row, Sheet, Table } from './table';
import { keyOf } from './words';

/** A heading row or two may lie between the headings and the first product. */
const ROWS_TO_LOOK_AHEAD = 3;
const PAGE_NUMBER = /^(page|(ال)?صفحة) /i;

/** A row that could be a product, whatever its columns are. */
function hasWordsAndPrice({ cells }: Row): boolean {
  return cells.some(looksLikePrice) && cells.some(isWords);
}

/** Such as "Name:", "Al-Noor", "Type:", "Shop". */
function isFilledInForm({ cells }: Row): boolean {
  const texts = cells.map(textOf).filter(isFilled);
  return texts.every((text, at) => text.endsWith(':') === (at % 2 === 0));
}

/** Whether a row names two columns that we know, with a name, an id or a price among them. */
export function isHeader(row: Row): boolean {
  if (isFilledInForm(row)) return false;
  const known = new Set(row.cells.map(columnNamed).filter((column) => column !== undefined));
  return known.size > 1 && (known.has('name') || known.has('id') || known.has('price'));
}

/** Words alone above a product: headings, though not ones that we know. */
function isUnknownHeader(row: Row, rowsBelow: Row[]): boolean {
  const isAllWords = row.cells.every((cell) => figureIn(cell) === null);
  if (!isAllWords || loneWords(row)) return false;
  const next = rowsBelow.find((below) => !loneWords(below));
  return next !== undefined && hasWordsAndPrice(next);
}

/** Inside a table, a row of words could be a product with no price, so it takes more to count. */
function startsTable(row: Row, rowsBelow: Row[], tableAbove?: Table): boolean {
  if (!tableAbove) return isHeader(row) || isUnknownHeader(row, rowsBelow);
  if (row.cells.some(looksLikePrice)) return false;
  const isAfterGap = row.number > (tableAbove.rows.at(-1)?.number ?? Infinity) + 1;
  return (
    isHeader(row) || (isAfterGap && row.cells.some(columnNamed) && isUnknownHeader(row, rowsBelow))
  );
}

/** Such as جملة and مفرد under السعر. */
function isSecondLineOfHeader(row: Row, { header }: Table): boolean {
  if (row.number !== header.number + 1 || row.cells.some(looksLikePrice)) return false;
  return row.cells.some((cell) => columnNamed(cell) === 'price');
}

function joinLines(upper: Row, lower: Row): Row {
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from(
    { length },
    (_, at) => textOf(lower.cells[at]) || textOf(upper.cells[at]),
  );
  return { ...lower, cells };
}

function splitAtHeaders(sheet: Sheet): Table[] {
  const tables: Table[] = [];
  for (const [at, row] of sheet.rows.entries()) {
    const table = tables.at(-1);
    if (table && isSecondLineOfHeader(row, table)) {
      table.header = joinLines(table.header, row);
    } else if (startsTable(row, sheet.rows.slice(at + 1, at + ROWS_TO_LOOK_AHEAD + 1), table)) {
      tables.push({ sheet, header: row, rows: [] });
    } else if (table) {
      table.rows.push(row);
    } else if (hasWordsAndPrice(row)) {
      tables.push({ sheet, header: { number: row.number, cells: [] }, rows: [row] });
    }
  }
  return tables;
}

/** Such as "Invoice", "1500" among the titles, or headings with nothing under them. */
function isStrayLine({ header, rows }: Table, at: number): boolean {
  const isAmongTitles = at === 0 && !isHeader(header);
  return isAmongTitles ? rows.filter(hasWordsAndPrice).length < 2 : rows.length === 0;
}

/** The same for all tables with the same headings. */
export function headingsKey({ header }: Table): string {
  return Array.from(header.cells, (cell) => keyOf(textOf(cell)))
    .join('\t')
    .trimEnd();
}

/** When each of several tables has a title of its own, the title is its first heading row. */
function withTitles(tables: Table[]): Table[] | undefined {
  const titles = tables.flatMap(({ sheet, header }) => {
    const above = sheet.rows.findLast((row) => row.number < header.number);
    const words = above && loneWords(above);
    return words && !PAGE_NUMBER.test(words) ? above : [];
  });
  if (tables.length < 2 || new Set(titles.map(loneWords)).size < tables.length) return undefined;
  return tables.map((table, at) => ({
    ...table,
    rows: [...titles.slice(at, at + 1), ...table.rows.filter((row) => row !== titles[at + 1])],
  }));
}

/** Headings repeated on each printed page continue one table. */
function joinPages(tables: Table[]): Table[] {
  const joined: Table[] = [];
  for (const table of tables) {
    const previous = joined.at(-1);
    if (previous && headingsKey(previous) === headingsKey(table)) {
      previous.rows = previous.rows.concat(table.rows);
    } else {
      joined.push(table);
    }
  }
  return joined;
}

/** A list printed in two columns repeats its headings across the page. */
function splitSideBySide(table: Table): Table[] {
  const { cells } = table.header;
  const first = cells.find(isFilled);
  const starts = cells.flatMap((cell, at) => (cell === first ? at : []));
  if (starts.length < 2) return [table];

  const parts = starts.map((start, at): Table => {
    const cut = (row: Row): Row => ({ ...row, cells: row.cells.slice(start, starts[at + 1]) });
    const rows = table.rows.map(cut).filter((row) => row.cells.some(isFilled));
    return { ...table, header: cut(table.header), rows };
  });
  return parts.every((part) => isHeader(part.header)) ? parts : [table];
}

/** A sheet's tables, one under another or side by side. */
export function findTables(sheet: Sheet): Table[] {
  const found = splitAtHeaders(sheet);
  const tables = found.length > 1 ? found.filter((table, at) => !isStrayLine(table, at)) : found;
  return (withTitles(tables) ?? joinPages(tables)).flatMap(splitSideBySide);
}
