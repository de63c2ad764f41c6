// Each row of an export ends in a code: the export's id, the product's, and a checksum of each cell.
// An import compares the cells with it, so a cell that the seller left alone undoes no newer work.
import { crc32 } from 'node:zlib';

import type { Section } from '@warraq/domain/menu';

import type { MenuRow } from './read-row';
import { comparable, productFields } from './sheet-product';
import type { FieldValue, MenuProduct, SheetProduct } from './sheet-product';
import { cellIn, textOf } from './table';
import type { MatchedTable, Row } from './table';

export interface EditedRow extends MenuRow {
  /** Describes an edited row as it is now, for the next import of the same file. */
  newCode?: string;
}

const SEPARATOR = '.';
const UUID_LENGTH = 36;
/** Exported files hold this order, so a new field goes at the end. */
const checkedValues = ['section', ...productFields] as const;

function checksum(value: FieldValue = null): string {
  return crc32(comparable(value)).toString(36);
}

function parseCode(code: string): { exportId: string; productId: string; checksums: string[] } {
  const [exportId = '', productId = '', ...checksums] = code.split(SEPARATOR);
  return { exportId, productId, checksums };
}

export function exportCodeOf(exportId: string, product: SheetProduct, section: string): string {
  const values = { ...product, section };
  const checksums = checkedValues.map((name) => checksum(values[name]));
  return [exportId, product.id, ...checksums].join(SEPARATOR);
}

/** Empty unless the cell holds what an export could have written. */
export function exportCodeIn(table: MatchedTable, row: Row): string {
  const text = textOf(cellIn(table, row, 'exportCode'));
  return /^[\da-z.-]{1,200}$/.test(text) ? text : '';
}

/** The code stands in for an ID column that was deleted, but not for a cell that was emptied. */
export function productIdIn(table: MatchedTable, row: Row): string {
  return table.columns.includes('id')
    ? textOf(cellIn(table, row, 'id')).toLowerCase()
    : parseCode(exportCodeIn(table, row)).productId;
}

export function isExportedRow(table: MatchedTable, row: Row): boolean {
  return productIdIn(table, row).length === UUID_LENGTH;
}

/** Whether some cell of the code's row held this text when it was exported. */
export function wasExported(text: string, exportCode: string): boolean {
  return parseCode(exportCode).checksums.includes(checksum(text));
}

/** Sorting or copying can give a row the code of another product. */
export function hasCodeOf(row: MenuRow, product: SheetProduct): boolean {
  return parseCode(row.exportCode).productId === product.id;
}

/**
 * The row with only the cells that changed since its export was made, or was last imported. A cell
 * that is back as exported undoes that import, unless the product has changed there since.
 */
export function onlyEditedCells(row: MenuRow, product: MenuProduct, section?: Section): EditedRow {
  const { exportId, checksums: exported } = parseCode(row.exportCode);
  const lastImport = parseCode(product.lastImportedCode ?? '');
  const imported = lastImport.exportId === exportId ? lastImport.checksums : exported;
  const values = { ...row.fields, section: row.section };

  const edited = new Set<string>(
    checkedValues.filter((name, at) => {
      const cell = checksum(values[name]);
      if (values[name] === undefined || cell === imported[at]) return false;
      const held = name === 'section' ? [section?.nameAr, section?.nameEn] : [product[name]];
      return cell !== exported[at] || held.some((value) => checksum(value) === imported[at]);
    }),
  );
  const checksums = checkedValues.map((name, at) =>
    edited.has(name) ? checksum(values[name]) : imported[at],
  );
  return {
    ...row,
    section: edited.has('section') ? row.section : undefined,
    fields: Object.fromEntries(Object.entries(row.fields).filter(([name]) => edited.has(name))),
    newCode: edited.size > 0 ? [exportId, product.id, ...checksums].join(SEPARATOR) : undefined,
  };
}
