import type { ImportProblem } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import { csvFaultFinder } from './csv-faults';
import { defaultSectionsOf } from './default-sections';
import type { PickedTable } from './pick-product-rows';
import { readRow, roundedPriceIn } from './read-row';
import type { MenuRow } from './read-row';
import { cellIn, placeOf, textOf } from './table';
import type { MatchedTable } from './table';

interface TableReading {
  rows: MenuRow[];
  problems: ImportProblem[];
  offStepPrices: number;
}

function repeatedColumns({ sheet, header, columns }: MatchedTable): ImportProblem[] {
  return columns.flatMap((column, at) => {
    if (column === null || columns.indexOf(column) === at) return [];
    const value = textOf(header.cells[at]);
    return { ...placeOf(sheet, header), column, code: 'repeated_column', value };
  });
}

export function readTable(table: PickedTable, choices: ImportChoices): TableReading {
  const problems = repeatedColumns(table);
  if (problems.length > 0) return { rows: [], problems, offStepPrices: 0 };

  const faultIn = csvFaultFinder(table);
  const defaultSections = defaultSectionsOf(table, choices);
  const rows: MenuRow[] = [];
  let offStepPrices = 0;
  for (const product of table.products) {
    const fault = faultIn(product);
    if (fault) {
      problems.push({ ...placeOf(table.sheet, product), column: null, code: fault, value: '' });
      continue;
    }
    const row = readRow(table, product, choices);
    if (Array.isArray(row)) problems.push(...row);
    else rows.push({ ...row, defaultSection: defaultSections.get(product) });
    if (roundedPriceIn(cellIn(table, product, 'price'))) offStepPrices += 1;
  }
  return { rows, problems, offStepPrices };
}
