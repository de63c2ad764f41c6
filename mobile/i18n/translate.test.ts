import { expect, test } from 'vitest';

import { arabic } from './arabic';
import { english } from './english';
import { translatorFor } from './translate';

/** Each message's placeholders, as "common.callName %{name}". A plural may spell its count out. */
function placeholdersIn(messages: object, path = ''): string[] {
  const isPlural = 'one' in messages && 'other' in messages;
  return Object.entries(messages).flatMap(([key, message]) => {
    const name = isPlural ? path : `${path}.${key}`;
    if (typeof message !== 'string') return placeholdersIn(message, name);
    return (message.match(/%\{(?!count\})\w+\}/g) ?? []).map((found) => `${name} ${found}`);
  });
}

test('it fills the same placeholders in both languages', () => {
  expect(new Set(placeholdersIn(arabic))).toEqual(new Set(placeholdersIn(english)));
});

test.each([
  [0, 'لا تعديلات'],
  [1, 'تعديل واحد'],
  [2, 'تعديلان'],
  [3, '3 تعديلات'],
  [11, '11 تعديلاً'],
  [100, '100 تعديل'],
])('it gives a count of %i its own Arabic form', (count, form) => {
  expect(translatorFor('ar')('notices.waitingEdits', { count })).toBe(`${form} بانتظار الإرسال`);
});

test('it separates the thousands of a count', () => {
  expect(translatorFor('en')('notices.waitingEdits', { count: 5000 })).toBe('5,000 edits waiting');
});
