import { courseTitle } from '@warraq/domain/curriculum';
import type { TaughtGrade } from '@warraq/domain/curriculum';
import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import type { Product } from '@warraq/domain/menu';
import type { NewProduct } from '@warraq/domain/menu-changes';
import { commonStationery, stationeryGroups } from '@warraq/domain/stationery';
import { subjectNames } from '@warraq/domain/subjects';
import type { Subject } from '@warraq/domain/subjects';
import { foldName, foldText, matchesSearch, searchWords } from '@warraq/domain/text';

import { stationeryLooks, subjectLooks } from '../menu/product-looks';
import type { Look } from '../menu/product-looks';
import { foldedNameOf } from '../menu/twins';

export const catalogueKinds = ['book', 'notes', 'stationery'] as const;
export type CatalogueKind = (typeof catalogueKinds)[number];

/** Something that most shops sell, and that needs only a price to be a product. */
export interface CatalogueEntry {
  key: string;
  look: Look;
  /** What the list calls it. */
  labels: Record<Language, string>;
  /** What the product will be called. */
  names: Record<Language, string>;
  details: Pick<NewProduct, 'kind' | 'stage' | 'grade' | 'branch' | 'subject'>;
  startsTicked: boolean;
  inMenu: boolean;
}

/** Whose study notes, and of which year, as typed. Either may be blank. */
export interface Edition {
  author: string;
  year: string;
}

/** A product with no subject is known by the subject in its name. */
function hasSubject(products: Product[], subject: Subject): boolean {
  const spellings = languages.map((language) => searchWords(subjectNames[language][subject]));
  return products.some((product) =>
    product.subject
      ? product.subject === subject
      : spellings.some((words) => matchesSearch(foldedNameOf(product), words)),
  );
}

function ofEdition(notes: Product[], edition: Edition): Product[] {
  const [author, year] = [foldName(edition.author), foldText(edition.year)];
  return notes.filter(
    (product) => foldName(product.author ?? '') === author && foldedNameOf(product).includes(year),
  );
}

export function gradeEntries(
  products: Product[],
  kind: 'book' | 'notes',
  { subjects, rarerSubjects, stage, grade, branch }: TaughtGrade,
  edition: Edition,
): CatalogueEntry[] {
  const ofGrade = products.filter(
    (product) =>
      product.kind === kind &&
      product.stage === stage &&
      product.grade === grade &&
      (product.branch === null || product.branch === branch),
  );
  const owned = kind === 'notes' ? ofEdition(ofGrade, edition) : ofGrade;

  return [...subjects, ...rarerSubjects].map((subject) => ({
    key: [kind, stage, grade, branch, subject].join(),
    look: subjectLooks[subject],
    labels: { ar: subjectNames.ar[subject], en: subjectNames.en[subject] },
    names: { ar: courseTitle(kind, subject, 'ar'), en: courseTitle(kind, subject, 'en') },
    details: { kind, stage, grade, branch, subject },
    startsTicked: subjects.includes(subject),
    inMenu: hasSubject(owned, subject),
  }));
}

export function stationeryEntries(products: Product[]): CatalogueEntry[] {
  const ownedNames = new Set(products.filter(({ stage }) => stage === 'none').map(foldedNameOf));
  return stationeryGroups.flatMap((group) =>
    commonStationery[group].map((names) => ({
      key: names.en,
      look: stationeryLooks[group],
      labels: names,
      names,
      details: { kind: 'stationery' },
      startsTicked: false,
      inMenu: languages.some((language) => ownedNames.has(foldName(names[language]))),
    })),
  );
}
