import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { foldName } from '@warraq/domain/text';
import { foldDetail, tellingFields } from '@warraq/domain/twins';

import { withTextRestored } from './converted-text';
import { hasCodeOf, onlyEditedCells } from './export-code';
import type { EditedRow } from './export-code';
import { indexBy } from './index-by';
import { lookalikeFinder } from './lookalikes';
import { keepingNewerStock } from './old-export';
import type { OldRow } from './old-export';
import { foldedSectionOf } from './plan-sections';
import type { SectionPlan } from './plan-sections';
import type { MenuRow } from './read-row';
import type { Menu, SheetProduct } from './sheet-product';

export interface MatchedRow extends EditedRow, OldRow {
  /** The menu's sections that have the name of the row's section. Undefined if it names none. */
  sectionIds?: string[];
  /** The products that the row could mean. None makes it a new product. */
  matches: SheetProduct[];
  /** A product that the row is like without being sure to mean it. It may be the match too. */
  similar?: SheetProduct;
  /** It has its product's id and not its export code. */
  lacksCode?: boolean;
}

function hasSameDetails({ fields }: MenuRow, product: SheetProduct): boolean {
  return tellingFields.every(
    (name) =>
      !(name in fields) ||
      fields[name] === product[name] ||
      foldDetail(fields[name]) === foldDetail(product[name]),
  );
}

function isIn(sectionIds: string[] | undefined, product: SheetProduct): boolean {
  return sectionIds?.includes(product.sectionId) ?? true;
}

/** By an id that this shop has, or else by the name and all else that the row says of its product. */
function matchExactly(rows: MenuRow[], menu: Menu, sections: SectionPlan): MatchedRow[] {
  const byId = indexBy(menu.products, (product) => [product.id]);
  const byName = indexBy(menu.products, (product) => [foldName(product.name)]);
  const sectionsById = new Map(menu.sections.map((section) => [section.id, section]));

  const restoredRows = rows.map((row) => {
    const [product] = byId.get(row.id) ?? [];
    return product ? withTextRestored(row, product, sectionsById.get(product.sectionId)) : row;
  });

  return restoredRows.map((row) => {
    const section = row.section ?? row.defaultSection;
    const sectionIds = section ? sections.named(section).map(({ id }) => id) : undefined;
    const matches =
      byId.get(row.id) ??
      (byName.get(foldName(row.fields.name ?? '')) ?? []).filter(
        (product) => isIn(sectionIds, product) && hasSameDetails(row, product),
      );
    const [match] = matches;
    if (match && hasCodeOf(row, match)) {
      const edited = onlyEditedCells(row, match, sectionsById.get(match.sectionId));
      return { ...edited, sectionIds, matches };
    }
    return match?.id === row.id
      ? { ...keepingNewerStock(row, match), sectionIds, matches, lacksCode: true }
      : { ...row, sectionIds, matches };
  });
}

/** The same for two lists of the same names at the same prices. */
function priceListKey(entries: { name?: string; price?: number }[]): string {
  return entries
    .map(({ name = '', price }) => [foldName(name), price].join('\t'))
    .sort()
    .join('\n');
}

/**
 * The sections that the file has renamed, by their new names. Such a name is not in the menu, and
 * its rows are just the products of a section that the file leaves out, at their present prices.
 */
function renamedSections(rows: MatchedRow[], menu: Menu): Map<string, string[]> {
  const listed = new Set(rows.flatMap((row) => row.sectionIds ?? []));
  const unlisted = indexBy(menu.products, ({ sectionId }) =>
    listed.has(sectionId) ? [] : [sectionId],
  );
  const byPriceList = indexBy([...unlisted.values()], (products) => [priceListKey(products)]);
  const unknown = indexBy(rows, (row) =>
    row.sectionIds?.length === 0 ? [foldedSectionOf(row)] : [],
  );
  return new Map(
    Array.from(unknown, ([name, group]) => {
      const sameLists = byPriceList.get(priceListKey(group.map((row) => row.fields))) ?? [];
      return [name, sameLists.map(([product]) => product.sectionId)];
    }),
  );
}

/** The products that pass the test, or all of them if none does. */
function preferring(
  products: SheetProduct[],
  test: (product: SheetProduct) => boolean,
): SheetProduct[] {
  return products.some(test) ? products.filter(test) : products;
}

/** Finds the product that each row means, and the one that a new row is like. */
export function matchRows(
  rows: MenuRow[],
  menu: Menu,
  sections: SectionPlan,
  choice: ImportChoices['similar'],
): MatchedRow[] {
  const matched = matchExactly(rows, menu, sections);
  if (matched.every((row) => row.matches.length > 0)) return matched;

  const taken = new Set(matched.flatMap((row) => row.matches));
  const renamed = renamedSections(matched, menu);
  const lookalikesOf = lookalikeFinder(menu.products);

  return matched.map((row) => {
    if (row.matches.length > 0) return row;
    const sectionIds = renamed.get(foldedSectionOf(row)) ?? row.sectionIds;
    const name = foldName(row.fields.name ?? '');
    const isInSection = (product: SheetProduct): boolean => isIn(sectionIds, product);
    const hasName = (product: SheetProduct): boolean => foldName(product.name) === name;

    const alike = preferring(preferring(lookalikesOf(row.fields), isInSection), hasName);
    const [free, otherFree] = alike.filter((product) => !taken.has(product));
    if (!free || otherFree) return { ...row, similar: free ?? alike[0] };

    const isSame = choice ? choice === 'same' : isInSection(free) && hasName(free);
    if (isSame) taken.add(free);
    return { ...row, similar: free, matches: isSame ? [free] : [] };
  });
}
