import type { OptimisticProduct, OptimisticSection } from '../edits/optimistic';

interface Heading {
  id: string;
  section: OptimisticSection;
  count: number;
}

/** A product is its own row, so the list can tell an unchanged one by its identity. */
export type MenuRow = Heading | OptimisticProduct;

export function isHeading(row: MenuRow): row is Heading {
  return 'section' in row;
}

export function groupBySection(products: OptimisticProduct[]): Map<string, OptimisticProduct[]> {
  const groups = new Map<string, OptimisticProduct[]>();
  for (const product of products) {
    const group = groups.get(product.sectionId);
    if (group) group.push(product);
    else groups.set(product.sectionId, [product]);
  }
  return groups;
}

/**
 * Each section's heading, then its products. They keep the order that they come in: the server
 * sorts by name, which is too slow on a phone, and so no row jumps away when it is edited.
 */
export function menuRows(
  sections: OptimisticSection[],
  products: OptimisticProduct[],
  { withEmptySections }: { withEmptySections: boolean },
): MenuRow[] {
  const groups = groupBySection(products);
  return sections.flatMap((section) => {
    const group = groups.get(section.id) ?? [];
    if (group.length === 0 && !withEmptySections) return [];
    return [{ id: section.id, section, count: group.length }, ...group];
  });
}
