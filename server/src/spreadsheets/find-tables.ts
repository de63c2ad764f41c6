import { columnNamed, isHeader } from './headings';
import { cutRow, spansOf, splitSideBySide } from './side-by-side';
import { figureIn, isFilled, isWords, loneWords, looksLikePrice, textOf, titleIn } from './table';
import type { Cell, Row, Sheet, Table } from './table';
import { keyOf } from './words';

/** A heading row or two may lie between the headings and the first product. */
const ROWS_TO_LOOK_AHEAD = 3;

/** A row that could be a product, whatever its columns are. */
function hasWordsAndPrice({ cells }: Row): boolean {
  return cells.some(looksLikePrice) && cells.some(isWords);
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

/** Such as شراء and بيع under السعر: words where a price belongs, and no product's name. */
function isSecondLineOfHeader(row: Row, { header }: Table): boolean {
  if (row.number !== header.number + 1 || row.cells.some(looksLikePrice)) return false;
  if (row.cells.some((cell) => columnNamed(cell) === 'price')) return true;
  const [name, price] = ['name', 'price'].map(
    (column) => row.cells[header.cells.findIndex((cell) => columnNamed(cell) === column)],
  );
  return isWords(price) && (name === '' || columnNamed(name ?? '') === 'name');
}

/** السعر, merged over شراء and بيع, makes السعر شراء and السعر بيع. */
function joinLines(upper: Row, lower: Row): Row {
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length }, (_, at): Cell => {
    const below = textOf(lower.cells[at]);
    if (!below) return textOf(upper.cells[at]);
    const above = textOf(upper.cells.slice(0, at + 1).findLast(isFilled));
    return above === below || columnNamed(below) ? below : `${above} ${below}`.trim();
  });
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

/** The row above the headings, if it holds just a title, or one for each table across the page. */
function titleRowOf({ sheet, header }: Table): Row | undefined {
  const above = sheet.rows.findLast((row) => row.number < header.number && !isHeader(row));
  const parts = above ? spansOf(header).map((span) => cutRow(above, span).cells) : [];
  return parts.every((cells) => titleIn(cells) ?? !cells.some(isFilled)) ? above : undefined;
}

/** Titles merged across a table, between its products, when its first products have none. */
function laterTitleRows({ rows }: Table): Row[] {
  const titles = rows
    .slice(0, rows.findLastIndex(hasWordsAndPrice) + 1)
    .filter((row) => row.isMergedAcross && titleIn(row.cells));
  return titles[0] === rows[0] ? [] : titles;
}

/** A sheet's only title names the whole list. With several, each is its table's first heading row. */
function withTitles(tables: Table[]): Table[] {
  const titleRows = tables.map(titleRowOf);
  const titles = [...titleRows, ...tables.slice(0, 1).flatMap(laterTitleRows)].flatMap(
    (row) => row?.cells.filter(isWords) ?? [],
  );
  if (!titleRows[0] || new Set(titles).size < 2) return tables;
  return tables.map((table, at) => {
    const title = titleRows[at];
    const rows = table.rows.filter((row) => row !== titleRows[at + 1]);
    return { ...table, rows: title ? [{ ...title, isTitle: true }, ...rows] : rows };
  });
}

/** Headings repeated on each printed page continue one table. */
function joinPages(tables: Table[]): Table[] {
  const joined: Table[] = [];
  for (const table of tables) {
    const previous = joined.at(-1);
    if (previous && !table.rows[0]?.isTitle && headingsKey(previous) === headingsKey(table)) {
      previous.rows = previous.rows.concat(table.rows);
    } else {
      joined.push(table);
    }
  }
  return joined;
}

/** A sheet's tables, one under another or side by side. */
export function findTables(sheet: Sheet): Table[] {
  const found = splitAtHeaders(sheet);
  const tables = found.length > 1 ? found.filter((table, at) => !isStrayLine(table, at)) : found;
  return joinPages(withTitles(tables)).flatMap(splitSideBySide);
}
