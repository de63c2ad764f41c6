// Two records that an import, or a customer, could not tell apart.
import type { Product, Section } from '@warraq/domain/menu';
import type { NewProduct, NewSection } from '@warraq/domain/menu-changes';
import { foldName } from '@warraq/domain/text';

import { memoize } from '../memoize';

export const foldedNameOf = memoize(({ name }: Product) => foldName(name));

function foldedNames({ nameAr, nameEn }: NewSection): string[] {
  return [nameAr, nameEn ?? nameAr].map(foldName);
}

/** A section answers to its name in either language. */
export function findTwinSection(sections: Section[], names: NewSection): Section | undefined {
  const wanted = foldedNames(names);
  return sections.find((section) => foldedNames(section).some((name) => wanted.includes(name)));
}

/** One of the same name, type and author, for the same grade. */
export function findTwinProduct(products: Product[], wanted: NewProduct): Product | undefined {
  const { kind, stage = 'none', grade = null, branch = null } = wanted;
  const [name, author] = [wanted.name, wanted.author ?? ''].map(foldName);
  return products.find(
    (product) =>
      product.kind === kind &&
      product.stage === stage &&
      product.grade === grade &&
      product.branch === branch &&
      foldedNameOf(product) === name &&
      foldName(product.author ?? '') === author,
  );
}
