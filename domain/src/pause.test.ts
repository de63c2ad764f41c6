import { expect, test } from 'vitest';

import { baghdadInstant } from './baghdad-time';
import { comingOpenings, nextTimeOfDay, openingFrom } from './pause';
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

test('after midnight, a pause can end that morning or the next', () => {
  expect(comingOpenings(hours(), baghdadInstant(THURSDAY, '00:30'))).toEqual([
    baghdadInstant(THURSDAY, '09:00'),
    baghdadInstant(FRIDAY, '09:00'),
  ]);
});

test('a pause until tomorrow does not end in tonight’s hours past midnight', () => {
  const now = baghdadInstant(THURSDAY, '22:00');

  expect(comingOpenings(pastMidnight, now)).toEqual([baghdadInstant(FRIDAY, '18:00')]);
});

test('a pause chosen while open past midnight need lose no working day', () => {
  const now = baghdadInstant(FRIDAY, '01:00');

  expect(comingOpenings(pastMidnight, now)[0]).toEqual(baghdadInstant(FRIDAY, '18:00'));
});

test.each([
  { time: '17:00', day: THURSDAY },
  { time: '15:00', day: FRIDAY },
])('at 16:00, a pause until $time ends on $day', ({ time, day }) => {
  expect(nextTimeOfDay(time, baghdadInstant(THURSDAY, '16:00'))).toEqual(baghdadInstant(day, time));
});
