import { formatAmount } from '@warraq/domain/amount';
import type { Language } from '@warraq/domain/language';
import type { Product, Section } from '@warraq/domain/menu';
import { branchNames, kindNames, stageNames } from '@warraq/domain/school-words';
import type { SheetColumn } from '@warraq/domain/spreadsheet';

import { answerNames } from './words';

/** The part of a product that a spreadsheet holds. */
export type SheetProduct = Omit<Product, 'shopId' | 'imageUrl' | 'updatedAt'>;

export interface Menu {
  shopId: string;
  sections: Section[];
  products: SheetProduct[];
}

/** A product in the words of an export, which a preview uses too. */
export function cellsOf(
  product: SheetProduct,
  section: string,
  language: Language,
): Record<SheetColumn, string> {
  const { yes, no } = answerNames[language];
  return {
    name: product.name,
    section,
    price: formatAmount(product.price),
    type: kindNames[language][product.kind],
    stage: product.stage === 'none' ? '' : stageNames[language][product.stage],
    grade: String(product.grade ?? ''),
    branch: product.branch ? branchNames[language][product.branch] : '',
    description: product.description ?? '',
    soldOut: product.soldOut ? yes : no,
    hidden: product.hidden ? yes : no,
    id: product.id,
  };
}
