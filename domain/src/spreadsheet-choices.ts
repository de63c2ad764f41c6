import type { InferType } from 'yup';

import { choiceField, patternField, recordOf, textField } from './fields';
import { schoolStages } from './school';
import { sheetColumns } from './spreadsheet';
import type { SheetColumn } from './spreadsheet';

/** What Excel writes beside UTF-8: "CSV" on an Arabic Windows, and "Unicode text". */
export const textEncodings = ['windows-1256', 'utf-16le'] as const;

/** What each column of a table holds; null for one that is skipped. */
export type ColumnMatch = (SheetColumn | null)[];

const SKIP = 'skip';
const WORD = `(?:${[...sheetColumns, SKIP].join('|')})`;

/** What the seller says about a file that does not say it itself: the query of an import. */
export const importChoicesSchema = recordOf({
  encoding: choiceField(textEncodings).optional(),
  columns: patternField(new RegExp(`^${WORD}(?:[,;]${WORD})*$`), 'invalid').optional(),
  section: textField('name').optional(),
  sectionFrom: choiceField(['sheets']).optional(),
  stage: choiceField(schoolStages).optional(),
  prices: choiceField(['rounded']).optional(),
  similar: choiceField(['same', 'new']).optional(),
});
export type ImportChoices = Partial<InferType<typeof importChoicesSchema>>;

/** The `columns` choice, such as `name,skip,price;name,price`: a match for each of a report's layouts. */
export function formatColumnMatches(matches: ColumnMatch[]): string {
  return matches.map((match) => match.map((column) => column ?? SKIP).join(',')).join(';');
}

export function parseColumnMatches(choice: string): ColumnMatch[] {
  return choice
    .split(';')
    .map((match) =>
      match.split(',').map((word) => sheetColumns.find((column) => column === word) ?? null),
    );
}

/** A table is imported if one column tells its products apart and another says something of them. */
export function isImportable(match: ColumnMatch): boolean {
  const columns = new Set(match.filter((column) => column !== null));
  return columns.size > 1 && (columns.has('name') || columns.has('id'));
}
