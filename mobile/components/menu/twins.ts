// Two records that an import, or a customer, could not tell apart.
import type { Product, Section } from '@warraq/domain/menu';
import type { NewProduct } from '@warraq/domain/menu-changes';
import { foldName } from '@warraq/domain/text';
import { twinKey } from '@warraq/domain/twins';

import { memoize } from '../../services/memoize';

export const foldedNameOf = memoize(({ name }: Product) => foldName(name));

/** A section answers to its name in either language. */
export function sectionNamed(sections: Section[], name: string): Section | undefined {
  const wanted = foldName(name);
  return sections.find(({ nameAr, nameEn }) =>
    [nameAr, nameEn ?? nameAr].map(foldName).includes(wanted),
  );
}

/** Whether one of the products has the same name, type and author, for the same grade. */
export function hasTwin(products: Product[], wanted: NewProduct): boolean {
  const [name, key] = [foldName(wanted.name), twinKey(wanted)];
  return products.some((product) => foldedNameOf(product) === name && twinKey(product) === key);
}
