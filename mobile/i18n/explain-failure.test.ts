import { expect, test } from 'vitest';

import { noAnswerError, RequestError } from '../services/api/request-error';
import { locales } from './locales';

const { explain } = locales.en;

test('it blames the connection when the server gave no answer', () => {
  expect(explain(noAnswerError())).toBe('No connection. Check your internet and try again.');
});

test("it gives a refused field's own reason", () => {
  const fields = { sectionId: 'section_missing' } as const;

  expect(explain(new RequestError(422, { code: 'invalid', message: '', fields }))).toBe(
    'This section no longer exists',
  );
});

test('it rounds a wait up to the next minute', () => {
  expect(explain(new RequestError(429, { code: 'too_many_tries', message: '' }, 61))).toBe(
    'Too many tries. Try again in 2 min.',
  );
});

test('it explains a code that it does not know by its status', () => {
  expect(explain(new RequestError(404, { code: 'newly_added', message: '' }))).toBe(
    'This no longer exists.',
  );
});

test("it never shows an error's own message", () => {
  expect(explain(new TypeError('x is undefined'))).toBe(
    'Something went wrong on our side. Try again in a moment.',
  );
});
