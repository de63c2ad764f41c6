import { formatAmount } from '@warraq/domain/amount';
import type { Language } from '@warraq/domain/language';
import type { Product, Section } from '@warraq/domain/menu';
import { branchNames, kindNames, stageNames } from '@warraq/domain/school-words';
import type { SheetColumn } from '@warraq/domain/spreadsheet';
import { subjectNames } from '@warraq/domain/subjects';

import type { ImportTables } from '../database/tables/imports';
import { answerNames } from './words';

/** The server handles this many products at a time, so that no other request waits long. */
export const PAGE_SIZE = 250;

/** What a spreadsheet's cells say of a product, beside its id and its section. */
export const productFields = [
  'name',
  'price',
  'kind',
  'stage',
  'grade',
  'branch',
  'description',
  'soldOut',
  'hidden',
  'subject',
  'author',
] as const;

export const storedFields = ['sectionId', ...productFields] as const;
type StoredField = (typeof storedFields)[number];

export type SheetProduct = Pick<Product, 'id' | StoredField>;
export type FieldValue = SheetProduct[keyof SheetProduct];

export type ProductCells = Record<Exclude<SheetColumn, 'exportCode'>, string>;

export interface MenuProduct extends SheetProduct {
  /** The export code of its row when an edited export was last imported. */
  lastImportedCode?: string | null;
  /** Whether it changed after the server began to write export codes. */
  changedSinceUpgrade?: boolean;
}

export interface Menu {
  shopId: string;
  sections: Section[];
  products: MenuProduct[];
  deletedIds: string[];
  formerNames: ImportTables['former_section_names'][];
}

/** The same for two values that differ only in how Unicode spells an accent. */
export function comparable(value: FieldValue): string {
  return String(value ?? '').normalize();
}

export function changedFields(before: SheetProduct, after: SheetProduct): StoredField[] {
  return storedFields.filter(
    (name) => before[name] !== after[name] && comparable(before[name]) !== comparable(after[name]),
  );
}

/** A product in the words of an export, which a preview uses too. */
export function cellsOf(product: SheetProduct, section: string, language: Language): ProductCells {
  const { yes, no } = answerNames[language];
  return {
    name: product.name,
    section,
    price: formatAmount(product.price),
    type: kindNames[language][product.kind],
    stage: product.stage === 'none' ? '' : stageNames[language][product.stage],
    grade: String(product.grade ?? ''),
    branch: product.branch ? branchNames[language][product.branch] : '',
    subject: product.subject ? subjectNames[language][product.subject] : '',
    author: product.author ?? '',
    description: product.description ?? '',
    soldOut: product.soldOut ? yes : no,
    hidden: product.hidden ? yes : no,
    id: product.id,
  };
}
