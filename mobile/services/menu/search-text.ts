import { languages } from '@warraq/domain/language';
import type { Product } from '@warraq/domain/menu';
import { gradeName, kindNames, schoolLabel, stageNames } from '@warraq/domain/school-words';
import { foldText } from '@warraq/domain/text';

import { memoize } from '../memoize';

const spelledGrades = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

/** The badge in both languages, and the other ways that people say it: "sixth grade", "الصف السادس". */
function schoolWords({ kind, stage, grade, branch }: Product): (string | null | undefined)[] {
  if (stage === 'none') return [];
  const badgeWords = languages.flatMap((language) => [
    kindNames[language][kind],
    stageNames[language][stage],
    schoolLabel({ stage, grade, branch }, language),
  ]);
  if (grade === null) return badgeWords;
  return [...badgeWords, 'الصف', 'grade', gradeName(stage, grade, 'en'), spelledGrades[grade - 1]];
}

// Thousands of products share a few dozen pairings of type, stage, grade and branch.
const foldedByPairing = new Map<string, string>();

function foldedSchoolWords(product: Product): string {
  const pairing = [product.kind, product.stage, product.grade, product.branch].join();
  const folded = foldedByPairing.get(pairing) ?? foldText(schoolWords(product).join(' '));
  foldedByPairing.set(pairing, folded);
  return folded;
}

/** What a search looks through. It is folded at the first search, and again only if the product changes. */
export const searchTextOf = memoize(
  (product: Product) => `${foldText(product.name)} ${foldedSchoolWords(product)}`,
);
