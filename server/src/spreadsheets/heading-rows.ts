import { readLabel } from './read-school';
import { cellIn, isBlank, isFilled, isWords, textOf, titleIn } from './table';
import type { MatchedTable, Row } from './table';

interface Candidate {
  row: Row;
  title: string;
  /** Unmerged words in the name column, which is how a product with no price looks too. */
  isBareName: boolean;
}

/** A row with a title and nothing else, but for a word such as أولاً in a column of row numbers. */
function candidateIn(table: MatchedTable, row: Row): Candidate | undefined {
  const price = cellIn(table, row, 'price');
  if (isFilled(price) && !isWords(price)) return undefined;
  const { columns } = table;
  const nameAt = columns.indexOf('name');
  const isOrdinal = (at: number): boolean =>
    at < nameAt && !columns[at] && !/\p{N}/u.test(textOf(row.cells[at]));
  const title = titleIn(row.cells) ?? titleIn(row.cells.filter((_cell, at) => !isOrdinal(at)));
  if (!title) return undefined;
  if (row.isTitle) return { row, title, isBareName: false };

  const at = row.cells.findLastIndex((cell) => !isBlank(cell));
  if (at > nameAt && columns[at] !== 'section') return undefined;
  return { row, title, isBareName: at === nameAt && !row.isMergedAcross };
}

/** Bare names are headings in a table that opens with one of several, or with one that is a grade. */
function usesBareNames(candidates: Candidate[], opening?: Row): boolean {
  const [first, second] = candidates.filter(({ isBareName }) => isBareName);
  if (!first || first.row !== opening) return false;
  return second !== undefined || readLabel(first.title) !== undefined;
}

/**
 * The rows, among those given, that name the section of the rows below. Outside the section column
 * they count only in a table that opens with one.
 */
export function findHeadingRows(table: MatchedTable, rows: Row[]): Map<Row, string> {
  const candidates = rows.flatMap((row) => candidateIn(table, row) ?? []);
  const opening = rows.find((row) => isWords(cellIn(table, row, 'name')));
  const headings = usesBareNames(candidates, opening)
    ? candidates
    : candidates.filter(({ isBareName }) => !isBareName);

  const opensWithHeading = headings.some(({ row }) => row.number <= (opening?.number ?? Infinity));
  return new Map(
    headings
      .filter(({ row }) => opensWithHeading || isFilled(cellIn(table, row, 'section')))
      .map(({ row, title }) => [row, title]),
  );
}
