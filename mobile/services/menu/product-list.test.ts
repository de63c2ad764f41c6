import type { Product } from '@warraq/domain/menu';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyDelta, sortByName } from './product-list';

const product = (id: string, name = id) => ({ id, name }) as Product;
const delta = (items: Product[], deletedIds: string[] = []) => ({
  items,
  deletedIds,
  syncCursor: '',
});

test('names are ordered without regard to case', () => {
  const sorted = sortByName([product('Ruler'), product('pen')]);

  expect(sorted.map(({ name }) => name)).toEqual(['pen', 'Ruler']);
});

test('products of one name are in school order', () => {
  const sixth: Product = { ...product('a', 'Arabic book'), stage: 'primary', grade: 6 };
  const first: Product = { ...product('b', 'Arabic book'), stage: 'primary', grade: 1 };

  expect(sortByName([sixth, first])).toEqual([first, sixth]);
});

test('a delta leaves the other products the same objects', () => {
  const [pen, ruler] = [product('pen'), product('ruler')];

  expect(applyDelta([pen, ruler], delta([product('pen', 'quill')]))[1]).toBe(ruler);
});

test('a list that follows deltas is in the order of one fetched whole', () => {
  const products = fc.uniqueArray(
    fc.record({ id: fc.constantFrom(...'abcdefgh'), name: fc.constantFrom('قلم', 'Pen', 'ink') }),
    { selector: ({ id }) => id },
  );
  const followsDeltas = fc.property(products, products, (before: Product[], after: Product[]) => {
    const deletedIds = before.map(({ id }) => id).filter((id) => !after.some((p) => p.id === id));

    expect(applyDelta(sortByName(before), delta(after, deletedIds))).toEqual(sortByName(after));
  });

  fc.assert(followsDeltas, { seed: 13 });
});
