import type { Section } from '@warraq/domain/menu';
import type { SheetColumn } from '@warraq/domain/spreadsheet';
import { foldText } from '@warraq/domain/text';

import type { MenuSheet } from './read-menu-sheet';
import type { MenuRow } from './read-row';
import type { Menu, SheetProduct } from './sheet-product';

export interface MatchedRow extends MenuRow {
  /** The sections that have the name in the row's section cell. */
  sections: Section[];
  /** The products that the row could mean. None makes it a new product. */
  matches: SheetProduct[];
  /** Two rows with the same identity are about one product, old or new. */
  identity: string;
}

/** Groups items under each of their keys. */
function indexBy<Item>(items: Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const group = index.get(key) ?? [];
      group.push(item);
      index.set(key, group);
    }
  }
  return index;
}

/** Also undoes what autocorrect and copying from a PDF do to a name, which would add it twice. */
export function foldName(name: string): string {
  return foldText(name.normalize('NFKC'))
    .replace(/[‘’“”"]/g, "'")
    .replace(/[–—]/g, '-');
}

/** A section answers to its name in either language. */
export function foldedNamesOf({ nameAr, nameEn }: Section): string[] {
  return [nameAr, nameEn ?? nameAr].map(foldName);
}

/** The name, with whichever of section, stage, grade and branch the file has. */
function nameKey(columns: SheetColumn[], product: Partial<SheetProduct>, section: string): string {
  return JSON.stringify([
    foldName(product.name ?? ''),
    columns.includes('section') && section,
    columns.includes('stage') && product.stage,
    columns.includes('grade') && product.grade,
    columns.includes('branch') && product.branch,
  ]);
}

/** A row matches by an id that this shop has, else by its name key. */
export function matchRows({ columns, rows }: MenuSheet, menu: Menu): MatchedRow[] {
  const sectionNames = new Map(
    menu.sections.map((section) => [section.id, foldedNamesOf(section)]),
  );
  const byId = indexBy(menu.products, (product) => [product.id]);
  const byName = indexBy(menu.products, (product) =>
    (sectionNames.get(product.sectionId) ?? []).map((name) => nameKey(columns, product, name)),
  );

  const sectionsByName = indexBy(menu.sections, foldedNamesOf);

  return rows.map((row) => {
    const sectionName = foldName(row.section ?? '');
    const sections = sectionsByName.get(sectionName) ?? [];
    const matches = byId.get(row.id) ?? byName.get(nameKey(columns, row.fields, sectionName)) ?? [];
    const identity = matches[0]?.id ?? nameKey(columns, row.fields, sections[0]?.id ?? '');
    return { ...row, sections, matches, identity };
  });
}
