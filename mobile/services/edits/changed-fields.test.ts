import { expect, test } from 'vitest';

import { changedFields } from './changed-fields';

const pen = { name: 'Pen', price: 500, description: 'Blue' };

test('only the fields that differ are changes', () => {
  expect(changedFields(pen, { ...pen, price: 750 })).toStrictEqual({ price: 750 });
});

test('clearing a field is a change', () => {
  expect(changedFields<object>(pen, { description: null })).toStrictEqual({ description: null });
});

test('a field left undefined is no change', () => {
  expect(changedFields<object>(pen, { description: undefined })).toStrictEqual({});
});
