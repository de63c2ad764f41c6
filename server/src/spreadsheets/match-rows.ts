import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { foldName, foldText } from '@warraq/domain/text';

import { onlyEditedCells } from './export-code';
import type { EditedRow } from './export-code';
import { indexBy } from './index-by';
import type { SectionPlan } from './plan-sections';
import type { MenuRow } from './read-row';
import type { FieldValue, Menu, SheetProduct } from './sheet-product';
import { wordsOf } from './words';

export interface MatchedRow extends EditedRow {
  /** The menu's sections that have the name of the row's section. Undefined if it names none. */
  sectionIds?: string[];
  /** The products that the row could mean. None makes it a new product. */
  matches: SheetProduct[];
  /** A product that the row is like without being sure to mean it. It may be the match too. */
  similar?: SheetProduct;
}

/** Beside the name and the section, these tell two products apart. */
export const tellingFields = ['stage', 'grade', 'branch', 'author'] as const;

/** Empty for a product that has no such detail. */
export function foldDetail(value: FieldValue = null): string {
  return value === null || value === 'none' ? '' : foldName(String(value));
}

/** The same for names that differ in the order of their words, in punctuation or in ال. */
function looseName(name = ''): string {
  return wordsOf(foldText(name).replace(/\d+/g, ' $& ')).sort().join(' ');
}

function hasSameDetails({ fields }: MenuRow, product: SheetProduct): boolean {
  return tellingFields.every(
    (name) =>
      !(name in fields) ||
      fields[name] === product[name] ||
      foldDetail(fields[name]) === foldDetail(product[name]),
  );
}

/** One of the two may lack a grade that the other has, but they must not name two grades. */
function hasNoOtherDetails({ fields }: MenuRow, product: SheetProduct): boolean {
  return tellingFields.every((name) => {
    const [ofRow, ofProduct] = [fields[name], product[name]].map(foldDetail);
    return !ofRow || !ofProduct || ofRow === ofProduct;
  });
}

function isInSection({ sectionIds }: MatchedRow, product: SheetProduct): boolean {
  return sectionIds?.includes(product.sectionId) ?? true;
}

/** By an id that this shop has, or else by the name and all else that the row says of its product. */
function matchExactly(rows: MenuRow[], menu: Menu, sections: SectionPlan): MatchedRow[] {
  const byId = indexBy(menu.products, (product) => [product.id]);
  const byName = indexBy(menu.products, (product) => [foldName(product.name)]);

  return rows.map((row) => {
    const section = row.section ?? row.defaultSection;
    const sectionIds = section ? sections.named(section).map(({ id }) => id) : undefined;
    const withId = byId.get(row.id);
    if (withId) return { ...onlyEditedCells(row, withId[0]), sectionIds, matches: withId };

    const placed = { ...row, sectionIds, matches: [] };
    const matches = (byName.get(foldName(row.fields.name ?? '')) ?? []).filter(
      (product) => isInSection(placed, product) && hasSameDetails(row, product),
    );
    return { ...placed, matches };
  });
}

/** The same name, with a grade added or removed, or with its section renamed in the file. */
function isLikelySame(
  row: MatchedRow,
  product: SheetProduct,
  listedSections: Set<string>,
): boolean {
  if (foldName(row.fields.name ?? '') !== foldName(product.name)) return false;
  const isSectionRenamed = row.sectionIds?.length === 0 && !listedSections.has(product.sectionId);
  return row.section === undefined || isInSection(row, product) || isSectionRenamed;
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
  const listedSections = new Set(matched.flatMap((row) => row.sectionIds ?? []));
  const byLooseName = indexBy(menu.products, (product) => [looseName(product.name)]);

  return matched.map((row) => {
    if (row.matches.length > 0) return row;
    const alike = (byLooseName.get(looseName(row.fields.name)) ?? []).filter((product) =>
      hasNoOtherDetails(row, product),
    );
    const inSection = alike.filter((product) => isInSection(row, product));
    const [free, otherFree] = (inSection.length > 0 ? inSection : alike).filter(
      (product) => !taken.has(product),
    );
    if (!free || otherFree) return { ...row, similar: free ?? inSection[0] ?? alike[0] };

    const isSame = choice ? choice === 'same' : isLikelySame(row, free, listedSections);
    if (isSame) taken.add(free);
    return { ...row, similar: free, matches: isSame ? [free] : [] };
  });
}
