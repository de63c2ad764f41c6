import { expect, test } from 'vitest';

import { formatPhone, parseAnyPhone, parsePhone } from './phone';

test.each([
  '0770 123 4567',
  '7701234567',
  '+964 0770 123 4567',
  '009647701234567',
  '9647701234567',
  '٠٧٧٠١٢٣٤٥٦٧',
  '(0770) 123-4567',
  '\u202A+964 770 123 4567\u202C',
  '\u20660770\u2011123\u20114567\u2069',
])('%s is +9647701234567', (typed) => {
  expect(parsePhone(typed)).toBe('+9647701234567');
});

test.each([
  ['a landline', '01 719 1234'],
  ['a foreign number', '+962 79 123 4567'],
  ['a foreign number that starts with 7', '+7 701 234 567'],
  ['a digit too few', '0770 123 456'],
  ['a digit too many', '0770 123 45678'],
])('%s is refused', (_, typed) => {
  expect(parsePhone(typed)).toBeNull();
});

test('a phone is shown as Iraqis write it', () => {
  expect(formatPhone('+9647701234567')).toBe('0770 123 4567');
});

test.each([
  ['0770 123 4567', '+9647701234567'],
  ['01 719 1234', '017191234'],
  ['٦٠٦٠', '6060'],
  ['call us', null],
])('where any number will do, %s is %s', (typed, number) => {
  expect(parseAnyPhone(typed)).toBe(number);
});
