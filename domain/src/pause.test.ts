import { expect, test } from 'vitest';

import { baghdadInstant } from './baghdad-time';
import { openingFrom, tomorrowsOpening } from './pause';
import { weekdays } from './shop';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

function hours({ opensAt = '09:00', closesAt = '21:00', closedOn = [] as readonly number[] } = {}) {
  return weekdays.map((weekday) => ({
    weekday,
    closed: closedOn.includes(weekday),
    opensAt,
    closesAt,
  }));
}

const pastMidnight = hours({ opensAt: '18:00', closesAt: '02:00' });

test('a pause until a date ends at that day’s opening', () => {
  expect(openingFrom(hours(), FRIDAY)).toEqual(baghdadInstant(FRIDAY, '09:00'));
});

test('a pause until a closed day ends at the opening after it', () => {
  expect(openingFrom(hours({ closedOn: [5] }), FRIDAY)).toEqual(baghdadInstant(SATURDAY, '09:00'));
});

test('with every day closed, a pause until a date ends as that day begins', () => {
  expect(openingFrom(hours({ closedOn: weekdays }), FRIDAY)).toEqual(baghdadInstant(FRIDAY));
});

test('a pause until tomorrow, chosen before opening time, skips today', () => {
  const now = baghdadInstant(THURSDAY, '07:00');

  expect(tomorrowsOpening(hours(), now)).toEqual(baghdadInstant(FRIDAY, '09:00'));
});

test('a pause until tomorrow does not end in tonight’s hours past midnight', () => {
  const now = baghdadInstant(THURSDAY, '22:00');

  expect(tomorrowsOpening(pastMidnight, now)).toEqual(baghdadInstant(FRIDAY, '18:00'));
});

test('a pause until tomorrow, chosen while open past midnight, loses no working day', () => {
  const now = baghdadInstant(FRIDAY, '01:00');

  expect(tomorrowsOpening(pastMidnight, now)).toEqual(baghdadInstant(FRIDAY, '18:00'));
});
