import { curriculum } from '@warraq/domain/curriculum';
import {
  blankCatalogueDraft,
  checkCatalogue,
  withRows,
} from '@warraq/mobile/components/catalogue/catalogue-draft';
import {
  gradeEntries,
  stationeryEntries,
} from '@warraq/mobile/components/catalogue/catalogue-entries';
import type { CatalogueEntry } from '@warraq/mobile/components/catalogue/catalogue-entries';
import { offeredSection } from '@warraq/mobile/components/catalogue/offered-section';
import { describe, expect, test } from 'vitest';

import { product, section } from './records';

const sixth = { stage: 'preparatory', grade: 6, branch: 'scientific' } as const;
const taught = curriculum.find(({ grade, branch }) => grade === 6 && branch === 'scientific');
const noEdition = { author: '', year: '' };

describe('what the menu already has', () => {
  const marked = (entries: CatalogueEntry[]) =>
    entries.filter(({ inMenu }) => inMenu).map(({ labels }) => labels.en);

  test.each([
    ['by its subject', { subject: 'physics' }, ['Physics']],
    ['by its name, when it has no subject', { name: 'فيزياء السادس' }, ['Physics']],
    ['when it is for both branches', { subject: 'arabic', branch: null }, ['Arabic']],
    ['only in its own branch', { subject: 'arabic', branch: 'literary' }, []],
    ['only in its own grade', { subject: 'physics', grade: 5 }, []],
  ] as const)('a book is marked %s', (_, details, subjects) => {
    const book = product({ ...sixth, kind: 'book', ...details });

    expect(marked(gradeEntries([book], 'book', taught, noEdition))).toEqual(subjects);
  });

  test.each([
    [{ author: 'عبدالله', year: '٢٠٢٧' }, ['Physics']],
    [{ author: 'هادي', year: '2027' }, []],
    [{ author: 'عبد الله', year: '2028' }, []],
  ])('study notes are marked only for their own teacher and year: %j', (edition, subjects) => {
    const notes = product({ ...sixth, name: 'ملزمة 2027', subject: 'physics', author: 'عبد الله' });

    expect(marked(gradeEntries([notes], 'notes', taught, edition))).toEqual(subjects);
  });

  test('stationery is marked by its name in either language', () => {
    const products = [product({ name: 'مسطره' }), product({ name: 'pencil' })];

    expect(marked(stationeryEntries(products))).toEqual(['Pencil', 'Ruler']);
  });
});

test('a subject that only some schools teach starts unticked', () => {
  const unticked = gradeEntries([], 'book', taught, noEdition).filter(
    (entry) => !entry.startsTicked,
  );

  expect(unticked).toMatchObject([{ details: { subject: 'french' } }]);
});

describe('the products made from the ticked rows', () => {
  const notes = gradeEntries([], 'notes', taught, noEdition).slice(1, 3);
  const [arabic, english] = notes;
  const draft = { ...blankCatalogueDraft, priceForAll: '٥٠٠٠' };

  test("a row's own price overrides the price for all", () => {
    expect(
      checkCatalogue(notes, withRows(draft, [english], { price: '7,500' }), 'en'),
    ).toMatchObject({
      value: [{ price: 5_000 }, { price: 7_500 }],
    });
  });

  test('study notes take the teacher, and the year in their name', () => {
    expect(
      checkCatalogue([arabic], { ...draft, author: ' هادي ', year: '٢٠٢٧' }, 'ar'),
    ).toMatchObject({
      value: [{ name: 'ملزمة اللغة العربية 2027', author: 'هادي', subject: 'arabic', ...sixth }],
    });
  });

  test('books take no teacher or year that was typed for notes', () => {
    const [book] = gradeEntries([], 'book', taught, noEdition);

    expect(checkCatalogue([book], { ...draft, author: 'هادي', year: '2027' }, 'en')).toEqual({
      ok: true,
      value: [{ ...book.details, name: 'Islamic Education book', price: 5_000 }],
    });
  });

  test.each([
    ['no price at all', blankCatalogueDraft, { priceForAll: 'required' }],
    [
      'a row left without a price',
      withRows(blankCatalogueDraft, [arabic], { price: '500' }),
      { [english.key]: 'required' },
    ],
    [
      'a wrong price in a row',
      withRows(draft, [arabic], { price: '600' }),
      { [arabic.key]: 'price_not_multiple' },
    ],
    ['a short year', { ...draft, year: '27' }, { year: 'year_invalid' }],
  ])('%s is refused on its own field', (_, typed, fields) => {
    expect(checkCatalogue(notes, typed, 'en')).toEqual({ ok: false, fields });
  });
});

describe('the offered section', () => {
  test('is the one that holds that stage', () => {
    const sections = [section('young'), section('old')];
    const primary = product({ stage: 'primary', sectionId: 'young' });
    const products = [primary, primary, product({ stage: 'preparatory', sectionId: 'old' })];

    expect(offeredSection({ sections, products }, 'notes', sixth)?.id).toBe('old');
  });

  test('is an empty one with the usual name, so that no twin is made', () => {
    const sections = [section('pens'), section('الملازم')];

    expect(offeredSection({ sections, products: [] }, 'notes', sixth)?.id).toBe('الملازم');
  });
});
