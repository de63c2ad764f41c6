import { baghdadInstant } from '@warraq/domain/baghdad-time';
import { weekdays } from '@warraq/domain/shop';
import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { describeHoursToday } from './shop-summaries';

const SUNDAY = '2027-01-10';
const hours = weekdays.map((weekday) => ({
  weekday,
  closed: weekday === 0,
  opensAt: '18:00',
  closesAt: '02:00',
}));
const describedAt = (time: string) =>
  describeHoursToday(locales.en, { hours }, baghdadInstant(SUNDAY, time));

test("a closed Sunday shows Saturday's hours while they last", () => {
  expect(describedAt('01:00')).toMatch(/6:00 PM.*2:00 AM/);
});

test("a closed Sunday is closed once Saturday's hours are over", () => {
  expect(describedAt('02:00')).toBe('Closed today');
});
