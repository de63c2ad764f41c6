import type { ImportReport, SheetColumn } from '@warraq/domain/spreadsheet';
import { isImportable } from '@warraq/domain/spreadsheet-choices';
import type { ColumnMatch, ImportChoices } from '@warraq/domain/spreadsheet-choices';

export function matchesIn({ layouts }: ImportReport): ColumnMatch[] {
  return layouts.map(({ columns }) => columns.map(({ column }) => column));
}

/** Whether a needed column is unknown or unclear. A table that the seller has skipped is not. */
export function needsMatching(report: ImportReport, choices: ImportChoices): boolean {
  return (
    report.missingColumns.length > 0 ||
    report.problems.some(({ code }) => code === 'repeated_column') ||
    (choices.columns === undefined && !matchesIn(report).every(isImportable))
  );
}

/** Whether a table has a column that calls for a stage, and none that gives it. */
export function lacksStageColumn(match: ColumnMatch): boolean {
  return !match.includes('stage') && (match.includes('grade') || match.includes('type'));
}

/** Gives a meaning to the column at one position, and takes it from any other. */
export function withColumn(
  match: ColumnMatch,
  at: number,
  column: SheetColumn | null,
): ColumnMatch {
  const others = match.map((other) => (other === column ? null : other));
  return others.map((other, otherAt) => (otherAt === at ? column : other));
}

/** What the server would only ask about again, after the seller had paid to send the file. */
export function faultIn(
  matches: ColumnMatch[],
  missingColumns: SheetColumn[],
): { kind: 'missing' | 'repeated'; column: SheetColumn } | undefined {
  const [repeated] = matches.flatMap((match) =>
    match.filter((column, at) => column && match.indexOf(column) !== at),
  );
  if (repeated) return { kind: 'repeated', column: repeated };

  const isNeeded = (column: SheetColumn): boolean =>
    missingColumns.includes(column) || !matches.some(isImportable);
  const missing = (['name', 'price'] as const).find(
    (column) => isNeeded(column) && !matches.flat().includes(column),
  );
  return missing && { kind: 'missing', column: missing };
}

export function countProductRows({ layouts }: ImportReport, matches: ColumnMatch[]): number {
  return layouts
    .filter((_layout, at) => isImportable(matches[at] ?? []))
    .reduce((sum, layout) => sum + layout.productRows, 0);
}
