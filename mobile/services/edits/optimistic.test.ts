import type { Product } from '@warraq/domain/menu';
import type { ProductChanges } from '@warraq/domain/menu-changes';
import { expect, test } from 'vitest';

import type { Edit } from '../../stores/edit';
import { applyProductEdits } from './optimistic';

const products = ['pen', 'ruler', 'tape'].map((id) => ({ id, name: id, kind: 'other' }) as Product);

function change(id: string, changes: ProductChanges): Edit {
  return { resource: 'products', action: 'change', id, changes };
}

test('an edit gives a new object to its own product alone', () => {
  const earlier = change('pen', { hidden: true });
  const before = applyProductEdits(products, [earlier]);

  const after = applyProductEdits(products, [earlier, change('ruler', { soldOut: true })]);

  expect(after.filter((product) => !before.includes(product))).toMatchObject([{ id: 'ruler' }]);
});

test('removing the photo also hides one that is still waiting', () => {
  const photo: Edit = { resource: 'products', action: 'photo', id: 'pen', photo: 'pen.jpg' };

  const [pen] = applyProductEdits(products, [photo, change('pen', { imageUrl: null })]);

  expect(pen.waitingPhoto).toBeUndefined();
});

test('a waiting change does not bring back a product deleted elsewhere', () => {
  expect(applyProductEdits(products, [change('gone', { price: 500 })])).toHaveLength(3);
});

test('a waiting product stands where it will stand once saved', () => {
  const product = { name: 'Quill', price: 500, kind: 'other', sectionId: 'pens' } as const;

  const shown = applyProductEdits(products, [
    { resource: 'products', action: 'create', id: 'quill', product },
  ]);

  expect(shown.map(({ id }) => id)).toEqual(['pen', 'quill', 'ruler', 'tape']);
});
