import { expect, test } from 'vitest';

import { priceExample } from './print-example';

test('two copies of twelve pages at 100 cost 2,400', () => {
  expect(priceExample('100', '')).toEqual({ page: 100, unbound: 2_400, bound: null });
});

test('binding is added once, not once a copy', () => {
  expect(priceExample('100', '1,000')?.bound).toBe(3_400);
});

test('free binding is still offered', () => {
  expect(priceExample('100', '0')?.bound).toBe(2_400);
});

test('Arabic digits give the same example', () => {
  expect(priceExample('١٠٠', '١٠٠٠')).toEqual(priceExample('100', '1000'));
});

test.each(['', '0', '1.5', '10001'])('a page price of "%s" gives no example', (typed) => {
  expect(priceExample(typed, '')).toBeNull();
});

test('a binding price that would be refused is left out', () => {
  expect(priceExample('100', '1.5')).toMatchObject({ unbound: 2_400, bound: null });
});
