import type { Availability } from '@warraq/domain/availability';
import { baghdadInstant } from '@warraq/domain/baghdad-time';
import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { describeOpenState } from './open-state';

const thursdayAfternoon = baghdadInstant('2027-01-07', '16:00');
const tonight = baghdadInstant('2027-01-07', '21:00');
const nineOn = (day: string) => baghdadInstant(day, '09:00');

function lineFor(availability: Availability, { isUnsent = false, locale = locales.en } = {}) {
  const { word, rest } = describeOpenState(availability, isUnsent, thursdayAfternoon, locale);
  return (word + rest).replace(/\s/g, ' ');
}

test.each<[string, Availability]>([
  ['Open until 9:00 PM', { state: 'open', closesAt: tonight }],
  ['Closed, opens 9:00 PM', { state: 'closed', opensAt: tonight }],
  ['Closed, opens tomorrow 9:00 AM', { state: 'closed', opensAt: nineOn('2027-01-08') }],
  ['Closed, opens Sunday 9:00 AM', { state: 'closed', opensAt: nineOn('2027-01-10') }],
  ['Closed', { state: 'closed', opensAt: null }],
  ['Paused', { state: 'paused', opensAt: null }],
  ['Paused until 9:00 PM', { state: 'paused', opensAt: tonight }],
  ['Paused until 1 Feb 9:00 AM', { state: 'paused', opensAt: nineOn('2027-02-01') }],
  ['Not visible to customers', { state: 'unapproved' }],
])('the line beside the switch can read "%s"', (line, availability) => {
  expect(lineFor(availability)).toBe(line);
});

test('the line is one sentence in Arabic too', () => {
  const line = lineFor({ state: 'open', closesAt: tonight }, { locale: locales.ar });

  expect(line).toBe('مفتوح حتى 9:00 م');
});

test('a shop is not called paused before the server knows', () => {
  expect(lineFor({ state: 'paused', opensAt: null }, { isUnsent: true })).toBe(
    'Pause not sent yet',
  );
});

test('a shop is not called open before the server knows', () => {
  expect(lineFor({ state: 'open', closesAt: tonight }, { isUnsent: true })).toBe(
    'Opening not sent yet',
  );
});
