import { expect, test } from 'vitest';

import { changedFields } from './changed-fields';

test('only the fields that differ are changes, and clearing a field is one', () => {
  const before = { name: 'Pen', price: 500, description: 'Blue', hidden: true };
  const after = { name: 'Pen', price: 750, description: null, hidden: undefined };

  expect(changedFields<object>(before, after)).toStrictEqual({ price: 750, description: null });
});
