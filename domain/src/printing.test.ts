import { expect, test } from 'vitest';

import { printPrice } from './printing';

const prices = { printPriceBW: 100, printPriceColor: 275, bindingPrice: 1_000 };
const job = { pages: 12, copies: 2, color: false, binding: false };

test('two copies of twelve black and white pages at 100 cost 2,400', () => {
  expect(printPrice(prices, job)).toBe(2_400);
});

test('colour uses the colour price, unrounded', () => {
  expect(printPrice(prices, { ...job, color: true })).toBe(6_600);
});

test('binding is charged once, not for each copy', () => {
  expect(printPrice(prices, { ...job, binding: true })).toBe(3_400);
});
