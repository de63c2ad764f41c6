import type { Section } from '@warraq/domain/menu';
import type { SchoolStage } from '@warraq/domain/school';
import { matchesSearch, searchMatcher, searchWords } from '@warraq/domain/text';

import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import { searchTextOf, sectionSearchTextOf } from './search-text';

export interface MenuFilter {
  search: string;
  status: 'soldOut' | 'hidden' | 'noPhoto' | null;
  sectionId: string | null;
  stage: SchoolStage | null;
  grade: number | null;
}

export const noFilter: MenuFilter = {
  search: '',
  status: null,
  sectionId: null,
  stage: null,
  grade: null,
};

type Condition = (product: OptimisticProduct) => boolean;

export function lacksPhoto({ imageUrl, waitingPhoto }: OptimisticProduct): boolean {
  return imageUrl === null && waitingPhoto === undefined;
}

/** A product needs only the words that its section's name lacks. */
function hasWords(words: string[], sections: Section[]): Condition {
  const hasAll = searchMatcher(words);
  const hasTheRest = new Map(
    sections.map((section) => [
      section.id,
      searchMatcher(words.filter((word) => !matchesSearch(sectionSearchTextOf(section), [word]))),
    ]),
  );
  return (product) => (hasTheRest.get(product.sectionId) ?? hasAll)(searchTextOf(product));
}

export function filterProducts(
  { sections, products }: Menu,
  { search, status, sectionId, stage, grade }: MenuFilter,
): OptimisticProduct[] {
  const words = searchWords(search);
  const conditions: Condition[] = [];
  if (status === 'noPhoto') conditions.push(lacksPhoto);
  else if (status !== null) conditions.push((product) => product[status]);
  if (sectionId !== null) conditions.push((product) => product.sectionId === sectionId);
  if (stage !== null) conditions.push((product) => product.stage === stage);
  if (grade !== null) conditions.push((product) => product.grade === grade);
  if (words.length > 0) conditions.push(hasWords(words, sections));
  return conditions.reduce((left, condition) => left.filter(condition), products);
}

/** Whether the filter leaves every product of the sections that it lists. */
export function listsWholeSections({ search, status, stage }: MenuFilter): boolean {
  return status === null && stage === null && searchWords(search).length === 0;
}
