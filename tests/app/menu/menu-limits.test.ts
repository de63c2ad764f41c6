import { hasRoomForSection, productRefusal } from '@warraq/mobile/services/menu/menu';
import { expect, it } from 'vitest';

import { product, section } from './records';

const menuOf = (productCount: number) => ({
  sections: [section('pens')],
  products: Array(productCount).fill(product()),
});

it('takes the 10,000th product', () => {
  expect(productRefusal(menuOf(9_999), { sectionId: 'pens', isNew: true })).toBeNull();
});

it('refuses the 10,001st product', () => {
  expect(productRefusal(menuOf(10_000), { sectionId: 'pens', isNew: true })?.code).toBe(
    'too_many_products',
  );
});

it('takes a change to a product of a full menu', () => {
  expect(productRefusal(menuOf(10_000), { sectionId: 'pens', isNew: false })).toBeNull();
});

it('refuses a product whose section was deleted meanwhile', () => {
  expect(productRefusal(menuOf(1), { sectionId: 'bags', isNew: true })?.code).toBe(
    'section_missing',
  );
});

it.each([
  [199, true],
  [200, false],
])('has room for another section after %i: %s', (count, hasRoom) => {
  expect(hasRoomForSection(Array(count).fill(section('pens')))).toBe(hasRoom);
});
