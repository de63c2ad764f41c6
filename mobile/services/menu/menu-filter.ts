import type { SchoolStage } from '@warraq/domain/school';
import { matchesSearch, searchWords } from '@warraq/domain/text';

import type { OptimisticProduct } from '../edits/optimistic';
import { searchTextOf } from './search-text';

export const statusFilters = ['all', 'soldOut', 'hidden'] as const;

export interface MenuFilter {
  search: string;
  status: (typeof statusFilters)[number];
  sectionId: string | null;
  stage: SchoolStage | null;
  grade: number | null;
}

export const noFilter: MenuFilter = {
  search: '',
  status: 'all',
  sectionId: null,
  stage: null,
  grade: null,
};

type Condition = (product: OptimisticProduct) => boolean;

function conditionsOf({ search, status, sectionId, stage, grade }: MenuFilter): Condition[] {
  const words = searchWords(search);
  const conditions: Condition[] = [];
  if (status !== 'all') conditions.push((product) => product[status]);
  if (sectionId !== null) conditions.push((product) => product.sectionId === sectionId);
  if (stage !== null) conditions.push((product) => product.stage === stage);
  if (grade !== null) conditions.push((product) => product.grade === grade);
  if (words.length > 0) conditions.push((product) => matchesSearch(searchTextOf(product), words));
  return conditions;
}

export function filterProducts(
  products: OptimisticProduct[],
  filter: MenuFilter,
): OptimisticProduct[] {
  return conditionsOf(filter).reduce((left, condition) => left.filter(condition), products);
}

export function isFiltering(filter: MenuFilter): boolean {
  return conditionsOf(filter).length > 0;
}
