import { expect, test } from 'vitest';

import { check } from './check';
import { changedPrice, priceChangeSchema } from './price-change';

test.each([
  [8_000, 'raise', 10, 'percent', 8_750],
  [7_000, 'raise', 10, 'percent', 7_750],
  [1_250, 'raise', 10, 'percent', 1_500],
  [1_000, 'raise', 10, 'percent', 1_000],
  [2_500, 'raise', 15, 'percent', 3_000],
  [1_250, 'lower', 10, 'percent', 1_250],
  [5_000, 'raise', 125, 'dinars', 5_250],
  [5_000, 'lower', 9_000, 'dinars', 250],
  [9_000_000, 'raise', 50, 'percent', 10_000_000],
  [5_000, 'set', 1_600, 'percent', 1_500],
] as const)('%i after "%s %i %s" is %i', (price, move, amount, unit, expected) => {
  expect(changedPrice(price, { move, unit, amount })).toBe(expected);
});

test.each([
  ['raise', '501', 'percent', 'percentage_out_of_range'],
  ['lower', '100', 'percent', 'reduction_too_large'],
  ['raise', '7.5', 'percent', 'amount_invalid'],
  ['set', '10', 'percent', 'price_out_of_range'],
  ['raise', '', 'dinars', 'required'],
])('"%s %s %s" is refused as %s', (move, amount, unit, code) => {
  expect(check(priceChangeSchema, { move, unit, amount })).toEqual({
    ok: false,
    fields: { amount: code },
  });
});

test('an amount may be typed in Arabic digits', () => {
  expect(
    check(priceChangeSchema, { move: 'raise', unit: 'dinars', amount: '١٬٠٠٠' }),
  ).toMatchObject({
    value: { amount: 1_000 },
  });
});
