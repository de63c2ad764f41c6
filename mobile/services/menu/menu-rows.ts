import type { ShownProduct, ShownSection } from '../edits/shown';

interface Heading {
  id: string;
  section: ShownSection;
  count: number;
}

/** A product is its own row, so the list can tell an unchanged one by its identity. */
export type MenuRow = Heading | ShownProduct;

export function isHeading(row: MenuRow): row is Heading {
  return 'section' in row;
}

export function groupBySection(products: ShownProduct[]): Map<string, ShownProduct[]> {
  const groups = new Map<string, ShownProduct[]>();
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
  sections: ShownSection[],
  products: ShownProduct[],
  { withEmptySections }: { withEmptySections: boolean },
): MenuRow[] {
  const groups = groupBySection(products);
  return sections.flatMap((section) => {
    const group = groups.get(section.id) ?? [];
    if (group.length === 0 && !withEmptySections) return [];
    return [{ id: section.id, section, count: group.length }, ...group];
  });
}
