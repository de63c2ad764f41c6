import { expect, test } from 'vitest';

import { faultIn, withColumn } from './column-matches';

test('choosing another column for the price takes it from the first', () => {
  expect(withColumn(['name', 'price', null], 2, 'price')).toEqual(['name', null, 'price']);
});

test('two columns for the price are a fault', () => {
  expect(faultIn([['name', 'price', 'price']], [])).toEqual({ kind: 'repeated', column: 'price' });
});

test('a file with no column for the name lacks it', () => {
  expect(faultIn([[null, 'price']], [])).toEqual({ kind: 'missing', column: 'name' });
});

test('a whole table may be skipped beside one that is matched', () => {
  expect(
    faultIn(
      [
        ['name', 'price'],
        [null, null],
      ],
      ['section'],
    ),
  ).toBeUndefined();
});
