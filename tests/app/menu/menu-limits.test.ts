import { hasRoomForSection, productRefusal } from '@warraq/mobile/components/menu/menu-limits';
import { expect, test } from 'vitest';

import { product, section } from './records';

const menuOf = (productCount: number) => ({
  sections: [section('pens')],
  products: Array(productCount).fill(product()),
});

test('it takes the 10,000th product', () => {
  expect(productRefusal(menuOf(9_999), { sectionId: 'pens', isNew: true })).toBeNull();
});

test('it refuses the 10,001st product', () => {
  expect(productRefusal(menuOf(10_000), { sectionId: 'pens', isNew: true })?.code).toBe(
    'too_many_products',
  );
});

test('it takes a change to a product of a full menu', () => {
  expect(productRefusal(menuOf(10_000), { sectionId: 'pens', isNew: false })).toBeNull();
});

test('it refuses a product whose section was deleted meanwhile', () => {
  expect(productRefusal(menuOf(1), { sectionId: 'bags', isNew: true })?.code).toBe(
    'section_missing',
  );
});

test.each([
  [199, true],
  [200, false],
])('it has room for another section after %i: %s', (count, hasRoom) => {
  expect(hasRoomForSection(Array(count).fill(section('pens')))).toBe(hasRoom);
});
