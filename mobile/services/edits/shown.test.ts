import type { Product } from '@warraq/domain/menu';
import type { ProductChanges } from '@warraq/domain/menu-changes';
import { expect, test } from 'vitest';

import { applyDelta } from '../cache/product-pieces';
import type { Edit } from './edit';
import { showProducts } from './shown';

const pieces = [['pen', 'ruler', 'eraser'].map((id) => ({ id, kind: 'other' }) as Product)];

function change(id: string, changes: ProductChanges): Edit {
  return { resource: 'products', action: 'change', id, changes };
}

test('an edit gives a new object to its own product alone', () => {
  const earlier = change('pen', { hidden: true });
  const before = showProducts(pieces, [earlier]);

  const after = showProducts(pieces, [earlier, change('ruler', { soldOut: true })]);

  expect(after.filter((product) => !before.includes(product))).toMatchObject([{ id: 'ruler' }]);
});

test('a delta that repeats what is known gives no new objects', () => {
  const delta = { items: [{ ...pieces[0][0] }], deletedIds: ['gone'], syncCursor: '2' };

  expect(applyDelta({ pieces, syncCursor: '1' }, delta).pieces).toBe(pieces);
});

test('removing the photo also hides one that is still waiting', () => {
  const photo: Edit = { resource: 'products', action: 'photo', id: 'pen', photo: 'pen.jpg' };

  const [pen] = showProducts(pieces, [photo, change('pen', { imageUrl: null })]);

  expect(pen.waitingPhoto).toBeUndefined();
});

test('a waiting change does not bring back a product deleted elsewhere', () => {
  expect(showProducts(pieces, [change('gone', { price: 500 })])).toHaveLength(3);
});
