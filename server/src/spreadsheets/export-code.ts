// Each row of an export ends in a code: the export's id, then a checksum of each of its cells.
// An import compares the cells with it, so a cell that the seller left alone undoes no newer work.
import { crc32 } from 'node:zlib';

import type { MenuRow } from './read-row';
import { comparable, productFields } from './sheet-product';
import type { FieldValue, MenuProduct, SheetProduct } from './sheet-product';

export interface EditedRow extends MenuRow {
  /** Describes an edited row as it is now, for the next import of the same file. */
  newCode?: string;
}

const SEPARATOR = '-';
const EXPORT_CODE = /^[\da-z-]{1,200}$/;
/** Exported files hold this order, so a new field goes at the end. */
const checkedValues = ['id', 'section', ...productFields] as const;

function checksum(value: FieldValue): string {
  return crc32(comparable(value)).toString(36);
}

export function exportCodeOf(exportId: string, product: SheetProduct, section: string): string {
  const values = { ...product, section };
  return [exportId, ...checkedValues.map((name) => checksum(values[name]))].join(SEPARATOR);
}

/** Whether some cell of the code's row held this text when it was exported. */
export function wasExported(text: string, exportCode: string): boolean {
  return exportCode.split(SEPARATOR).includes(checksum(text));
}

/** The row with only the cells that changed since its export was made, or was last imported. */
export function onlyEditedCells(row: MenuRow, { lastImportedCode }: MenuProduct): EditedRow {
  const [exportId = ''] = row.exportCode.split(SEPARATOR);
  const code = lastImportedCode?.startsWith(exportId + SEPARATOR)
    ? lastImportedCode
    : row.exportCode;
  const [, ...before] = code.split(SEPARATOR);
  // A code that sorting has parted from its id says nothing about this row.
  if (!EXPORT_CODE.test(code) || before[0] !== checksum(row.id)) return row;

  const values = { ...row.fields, id: row.id, section: row.section };
  const now = checkedValues.map((name, at) =>
    values[name] === undefined ? before[at] : checksum(values[name]),
  );
  const edited = new Set<string>(checkedValues.filter((_name, at) => now[at] !== before[at]));
  return {
    ...row,
    section: edited.has('section') ? row.section : undefined,
    fields: Object.fromEntries(Object.entries(row.fields).filter(([name]) => edited.has(name))),
    newCode: edited.size > 0 ? [exportId, ...now].join(SEPARATOR) : undefined,
  };
}
