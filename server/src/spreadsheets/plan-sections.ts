import { randomUUID } from 'node:crypto';

import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';
import { foldName } from '@warraq/domain/text';

import { indexBy } from './index-by';
import type { MenuRow } from './read-row';
import type { Menu } from './sheet-product';

export interface SectionPlan {
  /** The sections, old or planned, that a file means by a name. */
  named: (name?: string) => Section[];
  /** Plans a section, unless the shop has no room for it. */
  add: (name: string) => Section | undefined;
  added: Section[];
}

/** A section answers to its name in either language. */
function foldedNamesOf({ nameAr, nameEn }: Section): string[] {
  return [nameAr, nameEn ?? nameAr].map(foldName);
}

export function foldedSectionOf(row: MenuRow): string {
  return foldName(row.section ?? row.defaultSection ?? '');
}

/** Whether any of the rows is about a product that is in the section. */
function mentionProductIn(rows: MenuRow[], section: Section, menu: Menu): boolean {
  const mentioned = new Set(rows.flatMap((row) => [row.id, foldName(row.fields.name ?? '')]));
  return menu.products
    .filter((product) => product.sectionId === section.id)
    .some(({ id, name }) => mentioned.has(id) || mentioned.has(foldName(name)));
}

/** A renamed section also answers to a former name, in a file that lists its products under it. */
function indexSections(rows: MenuRow[], menu: Menu): Map<string, Section[]> {
  const byName: Map<string, Section[]> = indexBy(menu.sections, foldedNamesOf);
  const rowsBySection = indexBy(rows, (row) => [foldedSectionOf(row)]);
  for (const former of menu.formerNames) {
    const name = foldName(former.name);
    const section = menu.sections.find(({ id }) => id === former.sectionId);
    const listed = byName.has(name) ? undefined : rowsBySection.get(name);
    if (section && listed && mentionProductIn(listed, section, menu)) byName.set(name, [section]);
  }
  return byName;
}

export function planSections(rows: MenuRow[], menu: Menu): SectionPlan {
  const { shopId, sections } = menu;
  const byName = indexSections(rows, menu);
  const firstPlace = Math.max(-1, ...sections.map((section) => section.sortOrder)) + 1;
  const added: Section[] = [];

  return {
    added,
    named: (name) => (name === undefined ? [] : (byName.get(foldName(name)) ?? [])),
    add(nameAr) {
      if (sections.length + added.length >= limits.sectionsPerShop) return undefined;
      const sortOrder = firstPlace + added.length;
      const section = { id: randomUUID(), shopId, nameAr, nameEn: null, sortOrder };
      added.push(section);
      byName.set(foldName(nameAr), [section]);
      return section;
    },
  };
}
