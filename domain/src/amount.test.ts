import { assert, nat, property } from 'fast-check';
import { expect, test } from 'vitest';

import { formatAmount, parseAmount } from './amount';

test.each([
  '1500',
  '1,500',
  '1 500',
  '1\u00A0500',
  '١٥٠٠',
  '۱۵۰۰',
  '١٬٥٠٠',
  '1500 د.ع',
  'IQD 1,500',
  '1500 دينار',
  '\u200F1500 ',
  '1,500.00',
  '1500 د',
  '１５００',
  '1.5 ألف',
])('%s is 1500', (typed) => {
  expect(parseAmount(typed)).toBe(1500);
});

test.each(['1.5', '1.500', '15OO', '-250', '2 50', '1,50', '1e3', '5000 ألف', ''])(
  '"%s" is not guessed at',
  (typed) => {
    expect(parseAmount(typed)).toBeNull();
  },
);

test.each(['5 آلاف', '٥ الاف دينار', '5 ألف', '5الف', '5k'])('%s is 5,000', (typed) => {
  expect(parseAmount(typed)).toBe(5_000);
});

test('one and two thousand need no digit in Arabic', () => {
  expect(['ألف دينار', 'الفين'].map(parseAmount)).toEqual([1_000, 2_000]);
});

test('thousands are grouped with commas', () => {
  expect([0, 250, 12_500, -3_000, 10_000_000].map(formatAmount)).toEqual([
    '0',
    '250',
    '12,500',
    '-3,000',
    '10,000,000',
  ]);
});

test('a shown amount reads back as itself', () => {
  assert(
    property(nat(), (amount) => parseAmount(formatAmount(amount)) === amount),
    { seed: 1 },
  );
});
