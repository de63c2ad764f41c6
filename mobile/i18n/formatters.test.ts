import { afterEach, describe, expect, test, vi } from 'vitest';

import { formattersFor } from './formatters';

const english = formattersFor('en');
const arabic = formattersFor('ar');
const thursdayNoon = new Date('2027-01-07T09:00Z');

afterEach(() => vi.unstubAllEnvs());

describe('times and days', () => {
  test('shows 2027-01-09T22:00Z as Sunday 1:00 AM on a phone set to Los Angeles', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const instant = new Date('2027-01-09T22:00Z');

    expect(instant.getHours()).toBe(14);
    expect(english.dayAndTime(instant, thursdayNoon)).toBe('Sunday, 1:00 AM');
  });

  test.each([
    ['00:00', '12:00 AM', '12:00 ص'],
    ['09:05', '9:05 AM', '9:05 ص'],
    ['12:00', '12:00 PM', '12:00 م'],
    ['21:30', '9:30 PM', '9:30 م'],
  ])('shows %s on a twelve-hour clock', (time, inEnglish, inArabic) => {
    expect([english.clock(time), arabic.clock(time)]).toEqual([inEnglish, inArabic]);
  });

  test.each([
    ['2027-01-06T20:59Z', 'Yesterday'],
    ['2027-01-06T21:00Z', 'Today'],
    ['2027-01-07T21:00Z', 'Tomorrow'],
    ['2027-01-13', 'Wednesday'],
    ['2027-01-14', '14 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('on Thursday 7 January in Baghdad, calls %s "%s"', (moment, name) => {
    expect(english.day(moment, thursdayNoon)).toBe(name);
  });

  test.each([
    ['2027-01-06T21:00Z', '12:00 AM'],
    ['2027-01-06T20:59Z', 'Yesterday, 11:59 PM'],
  ])('names the day of the recent time %s only if it is not today', (moment, time) => {
    expect(english.recentTime(moment, thursdayNoon)).toBe(time);
  });

  test("gives a month Iraq's name for it", () => {
    expect(arabic.date('2027-01-20')).toBe('20 كانون الثاني 2027');
  });
});

describe('waits', () => {
  test.each([
    [-5, 'under a minute'],
    [59, 'under a minute'],
    [299, '4 min'],
    [3_600, '1 hr'],
    [200_000, '2 days'],
  ])('shows %i seconds as "%s"', (seconds, wait) => {
    expect(english.wait(seconds)).toBe(wait);
  });

  test.each([
    [1, 'دقيقة'],
    [2, 'دقيقتين'],
    [4, '4 دقائق'],
    [11, '11 دقيقة'],
  ])('gives %i minutes its Arabic plural', (minutes, wait) => {
    expect(arabic.wait(minutes * 60)).toBe(wait);
  });

  test('counts down in minutes and seconds', () => {
    expect([581, 60, 0.2].map(english.countdown)).toEqual(['9:41', '1:00', '0:01']);
  });

  test('stops a countdown at zero', () => {
    expect(english.countdown(-3)).toBe('0:00');
  });
});

describe('figures', () => {
  test('writes money with Latin digits in both languages', () => {
    expect([english.money(12_500), arabic.money(12_500)]).toEqual(['12,500 IQD', '12,500 د.ع']);
  });

  test('keeps a phone number left to right', () => {
    expect(arabic.phone('+9647701234567')).toBe('\u20660770 123 4567\u2069');
  });

  test('keeps an order number left to right', () => {
    expect(arabic.orderNumber(1042)).toBe('\u2066#1042\u2069');
  });
});
