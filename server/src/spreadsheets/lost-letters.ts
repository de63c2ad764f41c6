import { exportCodeIn, wasExported } from './export-code';
import { cellIn, textColumns, textOf } from './table';
import type { MatchedTable, Row } from './table';

/** A whole word of question marks, which "Why??" is not. */
const LOST_WORD = /(?<![\p{L}?])\?{2,}/u;
const ARABIC_LETTER = /\p{Script=Arabic}/u;

function hasLostWord(table: MatchedTable, row: Row): boolean {
  const exportCode = exportCodeIn(table, row);
  const isLost = (text: string): boolean => LOST_WORD.test(text) && !wasExported(text, exportCode);
  return (
    textColumns.some((column) => isLost(textOf(cellIn(table, row, column)))) &&
    !row.cells.some((cell) => ARABIC_LETTER.test(textOf(cell)))
  );
}

/** Saving in an encoding with no Arabic leaves a question mark for each Arabic letter. */
export function hasLostLetters(table: MatchedTable): boolean {
  const lostHeadings = table.header.cells.filter((cell) => LOST_WORD.test(textOf(cell)));
  return lostHeadings.length > 1 || table.rows.some((row) => hasLostWord(table, row));
}
