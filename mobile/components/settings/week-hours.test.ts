import { weekdays } from '@warraq/domain/shop';
import type { OpeningHours } from '@warraq/domain/shop';
import { expect, test } from 'vitest';

import {
  canCopyTimes,
  changedDays,
  fromSaturday,
  problemOf,
  withDay,
  withTimesOf,
} from './week-hours';

function day(weekday: number, details: Partial<OpeningHours> = {}): OpeningHours {
  return { weekday, closed: false, opensAt: '09:00', closesAt: '21:00', ...details };
}

const week = weekdays.map((weekday) => day(weekday));

test('the week is listed from Saturday to Friday', () => {
  expect(fromSaturday(week).map(({ weekday }) => weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test('equal times are a problem', () => {
  expect(problemOf(day(1, { closesAt: '09:00' }))).toBe('hours_equal');
});

test('closing past midnight is no problem', () => {
  expect(problemOf(day(1, { closesAt: '02:00' }))).toBeUndefined();
});

test('the hidden times of a closed day are no problem', () => {
  expect(problemOf(day(1, { closesAt: '09:00', closed: true }))).toBeUndefined();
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

test('only the days that changed are sent', () => {
  const lateMonday = day(1, { closesAt: '23:00' });

  expect(changedDays(week, withDay(week, lateMonday))).toEqual([lateMonday]);
});

test('a reopened day is sent though its times are the same', () => {
  const closedOnFriday = withDay(week, day(5, { closed: true }));

  expect(changedDays(closedOnFriday, week)).toEqual([day(5)]);
});

test('a day closed while its times were equal is sent with its earlier times', () => {
  const edited = withDay(week, day(1, { closesAt: '09:00', closed: true }));

  expect(changedDays(week, edited)).toEqual([day(1, { closed: true })]);
});
