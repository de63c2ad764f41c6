import { languages } from '@warraq/domain/language';
import type { Product, Section } from '@warraq/domain/menu';
import type { ProductKind } from '@warraq/domain/school';
import { gradeName, kindNames, schoolLabel, stageNames } from '@warraq/domain/school-words';
import { subjectNames } from '@warraq/domain/subjects';
import type { Subject } from '@warraq/domain/subjects';
import { foldText, toSearchText } from '@warraq/domain/text';

import { memoize } from '../../services/memoize';

const spelledGrades = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

const alsoCalled: Partial<Record<ProductKind | Subject, string>> = {
  book: 'كتب دراسية textbooks',
  notes: 'ملازم',
  english: 'انجليزية',
  mathematics: 'maths',
  geography: 'جغرافيا',
  computing: 'computers',
};

/** What a product is, in both languages and the other ways that people say it: "sixth grade". */
function courseWords(product: Product): (string | null | undefined)[] {
  const { kind, stage, grade, subject } = product;
  const names = languages.flatMap((language) => [
    kindNames[language][kind],
    subject && subjectNames[language][subject],
    stage === 'none' ? null : stageNames[language][stage],
    schoolLabel(product, language),
  ]);
  const words = [...names, alsoCalled[kind], subject && alsoCalled[subject]];
  if (grade === null) return words;
  return [...words, 'الصف', 'grade', gradeName(stage, grade, 'en'), spelledGrades[grade - 1]];
}

// Thousands of products share a few hundred pairings of type, grade and subject.
const foldedByPairing = new Map<string, string>();

function foldedCourseWords(product: Product): string {
  const { kind, stage, grade, branch, subject } = product;
  const pairing = [kind, stage, grade, branch, subject].join();
  const folded = foldedByPairing.get(pairing) ?? foldText(courseWords(product).join(' '));
  foldedByPairing.set(pairing, folded);
  return folded;
}

// Their names share most of their words too.
const foldedByWord = new Map<string, string>();

function foldWord(word: string): string {
  const folded = foldedByWord.get(word) ?? foldText(word);
  foldedByWord.set(word, folded);
  return folded;
}

/** What a search looks through. It is folded at the first search, and again only if the product changes. */
export const searchTextOf = memoize((product: Product) => {
  const words = `${product.name} ${product.author ?? ''}`.trim().split(' ');
  return toSearchText(`${words.map(foldWord).join(' ')} ${foldedCourseWords(product)}`);
});

export const sectionSearchTextOf = memoize(({ nameAr, nameEn }: Section) =>
  foldText(`${nameAr} ${nameEn ?? ''}`),
);
