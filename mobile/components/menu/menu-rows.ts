import type { Section } from '@warraq/domain/menu';
import { schoolRank } from '@warraq/domain/school';
import { foldedWords, searchRank } from '@warraq/domain/text';

import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import { listsWholeSections } from './menu-filter';
import type { MenuFilter } from './menu-filter';
import { searchTextOf } from './search-text';

interface Heading {
  id: string;
  section: Section;
  count: number;
}

/** A product is its own row, so the list can tell an unchanged one by its identity. */
export type MenuRow = Heading | OptimisticProduct;

export function isProduct(row: MenuRow | undefined): row is OptimisticProduct {
  return row !== undefined && 'price' in row;
}

function groupProducts<Key>(
  products: OptimisticProduct[],
  keyOf: (product: OptimisticProduct) => Key,
): Map<Key, OptimisticProduct[]> {
  const groups = new Map<Key, OptimisticProduct[]>();
  for (const product of products) {
    const key = keyOf(product);
    const group = groups.get(key);
    if (group) group.push(product);
    else groups.set(key, [product]);
  }
  return groups;
}

export function groupBySection(products: OptimisticProduct[]): Map<string, OptimisticProduct[]> {
  return groupProducts(products, ({ sectionId }) => sectionId);
}

/** Lowest first, and otherwise in the order given. There are few ranks, so grouping beats sorting. */
function sortByRank(
  products: OptimisticProduct[],
  rankOf: (product: OptimisticProduct) => number,
): OptimisticProduct[] {
  return [...groupProducts(products, rankOf)]
    .sort(([first], [second]) => first - second)
    .flatMap(([, group]) => group);
}

/**
 * Each section's heading, then those of its products that passed the filter: a search's best
 * matches first, then by grade if asked, then by name, which is the order that they come in.
 */
export function menuRows(
  listed: Menu,
  filter: MenuFilter,
  { byGrade }: { byGrade: boolean },
): MenuRow[] {
  const words = foldedWords(filter.search);
  let products = byGrade ? sortByRank(listed.products, schoolRank) : listed.products;
  if (words.length > 0) {
    products = sortByRank(products, (product) => -searchRank(searchTextOf(product).folded, words));
  }

  const groups = groupBySection(products);
  const withEmptySections = listsWholeSections(filter);
  return listed.sections
    .filter(({ id }) => groups.has(id) || (withEmptySections && (filter.sectionId ?? id) === id))
    .flatMap((section) => {
      const group = groups.get(section.id) ?? [];
      return [{ id: section.id, section, count: group.length }, ...group];
    });
}
