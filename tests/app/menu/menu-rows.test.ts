import { isHeading, menuRows } from '@warraq/mobile/services/menu/menu-rows';
import type { MenuRow } from '@warraq/mobile/services/menu/menu-rows';
import { orderAfterMove } from '@warraq/mobile/services/menu/section-order';
import { describe, expect, test } from 'vitest';

import { product, section } from './records';

const sections = [section('pens'), section('notebooks'), section('bags')];

describe('the rows of the menu', () => {
  const products = [
    product({ name: 'Sketch pad', sectionId: 'notebooks' }),
    product({ name: 'Blue pens', sectionId: 'pens' }),
    product({ name: 'A4 notebook', sectionId: 'notebooks' }),
  ];
  const wordsOf = (row: MenuRow) =>
    isHeading(row) ? `${row.section.nameAr} ${row.count}` : row.name;

  test('put each product under its counted heading, in the order of the sections', () => {
    const rows = menuRows(sections, products, { withEmptySections: false });
    expect(rows.map(wordsOf)).toEqual([
      'pens 1',
      'Blue pens',
      'notebooks 2',
      'Sketch pad',
      'A4 notebook',
    ]);
  });

  test('keep the heading of an empty section when asked to', () => {
    const rows = menuRows(sections, products, { withEmptySections: true });
    expect(rows.map(wordsOf)).toContain('bags 0');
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
