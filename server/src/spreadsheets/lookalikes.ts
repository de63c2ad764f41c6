import type { ProductChanges } from '@warraq/domain/menu-changes';
import { foldText } from '@warraq/domain/text';
import { foldDetail, tellingFields } from '@warraq/domain/twins';
import type { TellingDetails } from '@warraq/domain/twins';

import { indexBy } from './index-by';
import type { SheetProduct } from './sheet-product';
import { wordsOf } from './words';

const TYPE_WORDS = wordsOf('كتاب ملزمة Book Notes');
const TEACHER_TITLES = wordsOf(
  'الأستاذ الأستاذة أ الدكتور الدكتورة د الست المدرس Mr Mrs Ms Dr Prof',
);

/** The same for names that differ in the order of their words, in punctuation, in ال or in كتاب. */
function looseName(name = ''): string {
  return wordsOf(foldText(name).replace(/\d+/g, ' $& '))
    .filter((word) => !TYPE_WORDS.includes(word))
    .sort()
    .join(' ');
}

/** The telling details with no title before the teacher, and the type that the name itself gives. */
function looseDetails(product: TellingDetails & { name?: string }): string[] {
  const author = wordsOf(product.author ?? '').filter((word) => !TEACHER_TITLES.includes(word));
  const details = { ...product, author: author.join(' ') };
  const typeWord = wordsOf(product.name ?? '').find((word) => TYPE_WORDS.includes(word));
  return [...tellingFields.map((name) => details[name]), typeWord].map(foldDetail);
}

/** One of the two may lack a grade that the other has, but they must not name two grades. */
function agree(details: string[], others: string[]): boolean {
  return details.every((detail, at) => !detail || !others[at] || detail === others[at]);
}

/** Gives the products, in any section, that a row could be taken for. */
export function lookalikeFinder(products: SheetProduct[]): (row: ProductChanges) => SheetProduct[] {
  const described = products.map((product) => ({ product, details: looseDetails(product) }));
  const byName = indexBy(described, ({ product }) => [looseName(product.name)]);
  return (row) => {
    const rowDetails = looseDetails(row);
    return (byName.get(looseName(row.name)) ?? [])
      .filter(({ details }) => agree(rowDetails, details))
      .map(({ product }) => product);
  };
}
