import { randomUUID } from 'node:crypto';

import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';

import { foldedNamesOf, foldName } from './match-rows';
import type { MenuRow } from './read-row';
import type { Menu } from './sheet-product';

/** The sections that the rows name and the menu lacks, as many as the shop has room for. */
export function planSections(rows: MenuRow[], { shopId, sections }: Menu): Section[] {
  const taken = new Set(sections.flatMap(foldedNamesOf));
  const names: string[] = [];
  for (const { section } of rows) {
    if (section === undefined || taken.has(foldName(section))) continue;
    taken.add(foldName(section));
    names.push(section);
  }

  const firstPlace = Math.max(-1, ...sections.map((section) => section.sortOrder)) + 1;
  return names.slice(0, limits.sectionsPerShop - sections.length).map((nameAr, index) => ({
    id: randomUUID(),
    shopId,
    nameAr,
    nameEn: null,
    sortOrder: firstPlace + index,
  }));
}
