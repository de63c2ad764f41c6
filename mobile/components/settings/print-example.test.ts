import { expect, test } from 'vitest';

import { workExample } from './print-example';

test('two copies of twelve pages at 100 cost 2,400', () => {
  expect(workExample('100', '')).toEqual({ working: '12 × 2 × 100', total: 2_400 });
});

test('binding is added once, not once a copy', () => {
  expect(workExample('100', '1000')).toEqual({ working: '12 × 2 × 100 + 1,000', total: 3_400 });
});

test('Arabic digits give the same example', () => {
  expect(workExample('١٠٠', '١٠٠٠')?.total).toBe(3_400);
});

test.each(['', '0', '1.5', '10001'])('a page price of "%s" gives no example', (typed) => {
  expect(workExample(typed, '')).toBeNull();
});

test('a binding price that would be refused gives no example', () => {
  expect(workExample('100', '1.5')).toBeNull();
});
