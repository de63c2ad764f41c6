// A list printed in two columns repeats its headings across the page.
import { columnNamed, isHeader } from './headings';
import { isFilled, loneWords } from './table';
import type { Row, Table } from './table';

/** The columns of one table. The last has no end. */
interface Span {
  start: number;
  end?: number;
}

export function cutRow(row: Row, { start, end }: Span): Row {
  return { ...row, cells: row.cells.slice(start, end) };
}

/** A new table starts where the first heading comes again, or else the name's heading. */
export function spansOf(header: Row): Span[] {
  const { cells } = header;
  const firstAt = cells.findIndex(isFilled);
  const repeated = cells.find(
    (cell, at) => (at === firstAt || columnNamed(cell) === 'name') && cells.includes(cell, at + 1),
  );
  const [, ...laterStarts] = cells.flatMap((cell, at) => (cell === repeated ? at : []));
  const spans = [firstAt, ...laterStarts].map((start, at) => ({ start, end: laterStarts[at] }));
  const isSplit = spans.length > 1 && spans.every((span) => isHeader(cutRow(header, span)));
  return isSplit ? spans : [{ start: 0 }];
}

/** A title that is alone above the page belongs to each of its tables. */
function partOf(row: Row, span: Span): Row {
  const title = row.isTitle && loneWords(row);
  return title ? { ...row, cells: [title] } : cutRow(row, span);
}

export function splitSideBySide(table: Table): Table[] {
  const spans = spansOf(table.header);
  if (spans.length === 1) return [table];
  return spans.map((span) => ({
    ...table,
    header: cutRow(table.header, span),
    rows: table.rows.map((row) => partOf(row, span)).filter((row) => row.cells.some(isFilled)),
  }));
}
