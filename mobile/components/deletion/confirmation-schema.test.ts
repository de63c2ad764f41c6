import { check } from '@warraq/domain/check';
import { expect, test } from 'vitest';

import { confirmationSchema } from './confirmation-schema';

test.each([
  ['DELETE', 'Delete '],
  ['حذف', '\u200Fحَذْف '],
])('%s is recognised as a keyboard types it', (word, typed) => {
  expect(check(confirmationSchema(word), { word: typed }).ok).toBe(true);
});

test.each(['DELET', 'DELETE IT', 'حذف'])('"%s" does not pass for DELETE', (typed) => {
  expect(check(confirmationSchema('DELETE'), { word: typed })).toEqual({
    ok: false,
    fields: { word: 'confirmation_mismatch' },
  });
});
