import { noFilter } from '@warraq/mobile/components/menu/menu-filter';
import { isProduct, menuRows } from '@warraq/mobile/components/menu/menu-rows';
import { orderAfterMove } from '@warraq/mobile/components/sections/section-order';
import { describe, expect, test } from 'vitest';

import { product, section } from './records';

const sections = [section('pens'), section('notebooks'), section('bags')];

describe('the rows of the menu', () => {
  const listed = (products: ReturnType<typeof product>[], { byGrade = false, ...filter } = {}) =>
    menuRows({ sections, products }, { ...noFilter, ...filter }, { byGrade }).map((row) =>
      isProduct(row) ? row.name : `${row.section.nameAr} ${row.count}`,
    );

  test('put each product under its counted heading, in the order of the sections', () => {
    const products = [
      product({ name: 'Sketch pad' }),
      product({ name: 'Blue pens', sectionId: 'pens' }),
    ];
    expect(listed(products)).toEqual([
      'pens 1',
      'Blue pens',
      'notebooks 1',
      'Sketch pad',
      'bags 0',
    ]);
  });

  test('leave out a section in which a filter finds nothing', () => {
    expect(listed([product({ soldOut: true })], { status: 'soldOut' })).toEqual([
      'notebooks 1',
      'A4 notebook',
    ]);
  });

  test('keep the heading of an empty section that is filtered on', () => {
    expect(listed([], { sectionId: 'bags' })).toEqual(['bags 0']);
  });

  test('go in school order when sorted by grade, with the rest last', () => {
    const products = [
      product({ name: 'Ruler' }),
      product({ name: '4th literary', stage: 'preparatory', grade: 4, branch: 'literary' }),
      product({ name: '1st intermediate', stage: 'intermediate', grade: 1 }),
      product({ name: '4th scientific', stage: 'preparatory', grade: 4, branch: 'scientific' }),
      product({ name: '6th primary', stage: 'primary', grade: 6 }),
    ];
    expect(listed(products, { byGrade: true, sectionId: 'notebooks' })).toEqual([
      'notebooks 5',
      '6th primary',
      '1st intermediate',
      '4th scientific',
      '4th literary',
      'Ruler',
    ]);
  });

  test('put a match of whole words before a match of parts', () => {
    const products = [product({ name: 'Pad 160' }), product({ name: 'Pad 60' })];
    expect(listed(products, { search: 'pad 60' })).toEqual(['notebooks 2', 'Pad 60', 'Pad 160']);
  });
});

describe('moving a section', () => {
  test.each([
    ['notebooks', 0, ['notebooks', 'pens', 'bags']],
    ['notebooks', 2, ['pens', 'bags', 'notebooks']],
    ['bags', 0, ['bags', 'pens', 'notebooks']],
  ])('puts %s at place %i and keeps the rest in order', (id, place, expected) => {
    expect(orderAfterMove(sections, id, place)).toEqual(expected);
  });
});
