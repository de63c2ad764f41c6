import { array, assert, boolean, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { availabilityOf, openMinutesOfWeek } from './availability';
import { minuteOfWeek } from './baghdad-time';
import { weekdays } from './shop';

const nineToNine = weekdays.map((weekday) => ({
  weekday,
  closed: false,
  opensAt: '09:00',
  closesAt: '21:00',
}));
const shop = { status: 'approved', isOpen: true, pausedUntil: null, hours: nineToNine } as const;

// 2027-01-09 is a Saturday.
const saturday = (time: string) => new Date(`2027-01-09T${time}+03:00`);
const sunday = (time: string) => new Date(`2027-01-10T${time}+03:00`);

test('the opening minute is open', () => {
  expect(availabilityOf(shop, saturday('09:00'))).toEqual({
    state: 'open',
    closesAt: saturday('21:00'),
  });
});

test('the closing minute is closed', () => {
  expect(availabilityOf(shop, saturday('21:00'))).toEqual({
    state: 'closed',
    opensAt: sunday('09:00'),
  });
});

test.each(['pending', 'rejected', 'suspended'] as const)('a %s shop is never open', (status) => {
  expect(availabilityOf({ ...shop, status }, saturday('12:00'))).toEqual({ state: 'unapproved' });
});

test('a shop with every day closed has no next opening', () => {
  const hours = nineToNine.map((day) => ({ ...day, closed: true }));

  expect(availabilityOf({ ...shop, hours }, saturday('12:00'))).toEqual({
    state: 'closed',
    opensAt: null,
  });
});

describe('with Saturday 18:00 to 02:00 and every other day closed', () => {
  const hours = weekdays.map((weekday) => ({
    weekday,
    closed: weekday !== 6,
    opensAt: '18:00',
    closesAt: '02:00',
  }));

  test.each([
    ['Sunday 01:00', 'open', sunday('01:00')],
    ['Sunday 02:00', 'closed', sunday('02:00')],
    ['Saturday 01:00', 'closed', saturday('01:00')],
  ])('%s is %s', (_, state, now) => {
    expect(availabilityOf({ ...shop, hours }, now).state).toBe(state);
  });
});

describe('a pause', () => {
  const pausedUntil = (end: Date) => ({ ...shop, isOpen: false, pausedUntil: end.toISOString() });

  test('with no end has no next opening', () => {
    expect(availabilityOf({ ...shop, isOpen: false }, saturday('12:00'))).toEqual({
      state: 'paused',
      opensAt: null,
    });
  });

  test('that ends within the hours reopens then', () => {
    expect(availabilityOf(pausedUntil(saturday('12:30')), saturday('12:00'))).toEqual({
      state: 'paused',
      opensAt: saturday('12:30'),
    });
  });

  test('that ends after closing reopens the next morning', () => {
    expect(availabilityOf(pausedUntil(saturday('21:30')), saturday('20:30'))).toEqual({
      state: 'paused',
      opensAt: sunday('09:00'),
    });
  });

  test('is over at its end', () => {
    expect(availabilityOf(pausedUntil(saturday('12:30')), saturday('12:30')).state).toBe('open');
  });
});

test('any week of hours agrees with counting minutes from Sunday midnight', () => {
  const DAY = 24 * 60;
  const WEEK = 7 * DAY;
  const clock = (minute: number) => new Date((minute % DAY) * 60_000).toISOString().slice(11, 16);
  const anyDay = record({
    closed: boolean(),
    start: integer({ min: 0, max: DAY - 1 }),
    length: integer({ min: 1, max: DAY - 1 }),
  });

  assert(
    property(
      array(anyDay, { minLength: 7, maxLength: 7 }),
      integer({ min: 0, max: WEEK - 1 }),
      (days, minute) => {
        const hours = days.map(({ closed, start, length }, weekday) => ({
          weekday,
          closed,
          opensAt: clock(start),
          closesAt: clock(start + length),
        }));
        const isOpen = days.some(
          ({ closed, start, length }, weekday) =>
            !closed && (minute - weekday * DAY - start + WEEK) % WEEK < length,
        );
        const now = new Date(sunday('00:00').getTime() + minute * 60_000);

        expect(availabilityOf({ ...shop, hours }, now).state).toBe(isOpen ? 'open' : 'closed');
        expect(minuteOfWeek(now)).toBe(minute);
        expect(openMinutesOfWeek(hours).some(({ from, to }) => from <= minute && minute < to)).toBe(
          isOpen,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
