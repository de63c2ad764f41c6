import { filterProducts, noFilter } from '@warraq/mobile/components/menu/menu-filter';
import type { MenuFilter } from '@warraq/mobile/components/menu/menu-filter';
import { describe, expect, test, vi } from 'vitest';

import { product, section } from './records';

type Product = ReturnType<typeof product>;

const sections = [
  section('notebooks'),
  { ...section('pens'), nameAr: 'الأقلام', nameEn: 'Writing' },
];

const filtered = (products: Product[], filter: Partial<MenuFilter>) =>
  filterProducts({ sections, products }, { ...noFilter, ...filter });

describe('search', () => {
  test.each([
    ['فيزياء ملزمه', 'ملزمة الفيزياء'],
    ['الكيمياء', 'ملزمة كيمياء'],
    ['احياء', 'ملزمة الأَحْيـــاء'],
    ['مصطفي', 'ملزمة مصطفى'],
    ['کتابی', 'كتابي'],
    ['دفتر ١٠٠', 'دفتر 100 ورقة'],
    ['  notes PHYS ', 'Physics notes'],
  ])('finds by "%s" the name "%s"', (search, name) => {
    const wanted = product({ name });
    expect(filtered([product({ name: 'Blue pens' }), wanted], { search })).toEqual([wanted]);
  });

  test('needs every word to match', () => {
    expect(filtered([product({ name: 'Physics notes' })], { search: 'physics atlas' })).toEqual([]);
  });

  test.each([
    '6th preparatory',
    'sixth grade',
    'scientific physics',
    'سادس علمي',
    'السادس الاعدادي',
    'الصف السادس',
    'اعداديه',
  ])('finds sixth-grade scientific notes by "%s"', (search) => {
    const sixth = product({
      name: 'Physics',
      stage: 'preparatory',
      grade: 6,
      branch: 'scientific',
    });
    const third = product({ name: 'Physics', stage: 'intermediate', grade: 3 });
    expect(filtered([third, sixth], { search })).toEqual([sixth]);
  });

  test('finds a university year as students say it', () => {
    const second = product({ stage: 'university', grade: 2 });
    const first = product({ stage: 'university', grade: 1 });
    expect(filtered([first, second], { search: 'مرحله ثانيه' })).toEqual([second]);
  });

  test('finds study notes by their type when the name leaves it out', () => {
    const notes = product({ name: 'الفيزياء', kind: 'notes', stage: 'preparatory' });
    const book = product({ name: 'الفيزياء', kind: 'book', stage: 'preparatory' });
    expect(filtered([book, notes], { search: 'ملزمه فيزياء' })).toEqual([notes]);
  });

  test.each<[string, Partial<Product>]>([
    ['عبدالله', { author: 'هادي عبد الله' }],
    ['فيزياء', { stage: 'preparatory', subject: 'physics' }],
    ['انكليزي', { stage: 'primary', subject: 'english' }],
    ['maths', { stage: 'primary', subject: 'mathematics' }],
    ['ملازم', { kind: 'notes', stage: 'primary' }],
    ['الكتب', { kind: 'book', stage: 'primary' }],
    ['قرطاسية', { kind: 'stationery' }],
    ['اقلام', { sectionId: 'pens' }],
    ['writing blue', { name: 'Blue ink', sectionId: 'pens' }],
  ])('finds by "%s" a product with %j', (search, details) => {
    const wanted = product(details);
    expect(filtered([product({ name: 'Blue bag', kind: 'other' }), wanted], { search })).toEqual([
      wanted,
    ]);
  });

  test('finds a renamed product by its new name', () => {
    const before = product({ name: 'Sketch pad' });
    filtered([before], { search: 'sketch' });
    const after = { ...before, name: 'Drawing pad' };
    expect(filtered([after], { search: 'drawing' })).toEqual([after]);
  });

  test('reads a name once, however many searches follow', () => {
    const notebook = product();
    const readName = vi.spyOn(notebook, 'name', 'get').mockReturnValue('Notebook');
    for (const search of ['n', 'no', 'note']) filtered([notebook], { search });
    expect(readName).toHaveBeenCalledOnce();
  });

  test('is no filter while it holds only spaces', () => {
    expect(filtered([product()], { search: '  ' })).toHaveLength(1);
  });
});

test('No photo leaves out a product whose photo is sent or waiting', () => {
  const bare = product();
  const products = [
    bare,
    product({ imageUrl: '/images/1.jpg' }),
    product({ waitingPhoto: '2.jpg' }),
  ];
  expect(filtered(products, { status: 'noPhoto' })).toEqual([bare]);
});

describe('filters', () => {
  const soldOut = product({ soldOut: true });
  const hidden = product({ hidden: true, sectionId: 'pens' });
  const sixthPrimary = product({ stage: 'primary', grade: 6 });
  const fifthPreparatory = product({ stage: 'preparatory', grade: 5, soldOut: true });
  const sixthPreparatory = product({ stage: 'preparatory', grade: 6 });
  const products = [soldOut, hidden, sixthPrimary, fifthPreparatory, sixthPreparatory];

  test.each<[string, Partial<MenuFilter>, Product[]]>([
    ['nothing', {}, products],
    ['sold out', { status: 'soldOut' }, [soldOut, fifthPreparatory]],
    ['hidden', { status: 'hidden' }, [hidden]],
    ['a section', { sectionId: 'pens' }, [hidden]],
    ['a stage', { stage: 'preparatory' }, [fifthPreparatory, sixthPreparatory]],
    ['a grade of a stage', { stage: 'preparatory', grade: 6 }, [sixthPreparatory]],
    ['a stage and a status', { stage: 'preparatory', status: 'soldOut' }, [fifthPreparatory]],
  ])('narrow the list by %s', (_, filter, expected) => {
    expect(filtered(products, filter)).toEqual(expected);
  });
});
