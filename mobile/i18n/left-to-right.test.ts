import { expect, test } from 'vitest';

import { keepNumbersInOrder, leftToRight } from './left-to-right';

test.each(['0770 123 4567', '+964 770 123 4567', '(0770) 123-4567', '٠٧٧٠ ١٢٣ ٤٥٦٧', '2026-27'])(
  '%s keeps its order inside a sentence',
  (number) => {
    expect(keepNumbersInOrder(`اتصل على ${number} صباحاً`)).toBe(
      `اتصل على ${leftToRight(number)} صباحاً`,
    );
  },
);

test('two numbers that only stand side by side follow the sentence', () => {
  expect(keepNumbersInOrder('ملزمة ج1 2027')).toBe('ملزمة ج1 2027');
});

test('a number that is already kept in order is left alone', () => {
  const text = `اتصل على ${leftToRight('0770 123 4567')}`;

  expect(keepNumbersInOrder(text)).toBe(text);
});
