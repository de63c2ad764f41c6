import { check } from '@warraq/domain/check';
import { weekdays } from '@warraq/domain/shop';
import type { OpeningHours } from '@warraq/domain/shop';
import { expect, test } from 'vitest';

import {
  canCopyTimes,
  changedDays,
  fromSaturday,
  weekSchema,
  withDay,
  withTimesOf,
} from './week-hours';

function day(weekday: number, details: Partial<OpeningHours> = {}): OpeningHours {
  return { weekday, closed: false, opensAt: '09:00', closesAt: '21:00', ...details };
}

const checkDay = (details: Partial<OpeningHours>) => check(weekSchema, { week: [day(1, details)] });
const week = weekdays.map((weekday) => day(weekday));

test('the week is listed from Saturday to Friday', () => {
  expect(fromSaturday(week).map(({ weekday }) => weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test('equal times are a problem', () => {
  expect(checkDay({ closesAt: '09:00' })).toEqual({
    ok: false,
    fields: { 'week[0].closesAt': 'hours_equal' },
  });
});

test('closing past midnight is no problem', () => {
  expect(checkDay({ closesAt: '02:00' }).ok).toBe(true);
});

test('the hidden times of a closed day are no problem', () => {
  expect(checkDay({ closesAt: '09:00', closed: true }).ok).toBe(true);
});

test('copying times to all days leaves a closed day closed', () => {
  const closedOnFriday = withDay(week, day(5, { closed: true }));

  const copied = withTimesOf(closedOnFriday, day(6, { opensAt: '08:00' }));

  expect(copied.filter(({ closed }) => closed).map(({ weekday }) => weekday)).toEqual([5]);
});

test('equal times cannot be copied', () => {
  expect(canCopyTimes(week, day(1, { closesAt: '09:00' }))).toBe(false);
});

test('times that every open day already has cannot be copied', () => {
  expect(canCopyTimes(week, day(1))).toBe(false);
});

test('new times are sent for their day alone', () => {
  const edited = withDay(week, day(1, { closesAt: '23:00' }));

  expect(changedDays(week, edited)).toStrictEqual([
    { weekday: 1, opensAt: '09:00', closesAt: '23:00' },
  ]);
});

test('a reopened day is sent without its unchanged times', () => {
  const closedOnFriday = withDay(week, day(5, { closed: true }));

  expect(changedDays(closedOnFriday, week)).toStrictEqual([{ weekday: 5, closed: false }]);
});

test('a closed day is sent without its times', () => {
  const edited = withDay(week, day(1, { closesAt: '09:00', closed: true }));

  expect(changedDays(week, edited)).toStrictEqual([{ weekday: 1, closed: true }]);
});
