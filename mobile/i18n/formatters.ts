import { formatAmount } from '@warraq/domain/amount';
import { baghdadClock, baghdadDay } from '@warraq/domain/baghdad-time';
import type { Language } from '@warraq/domain/language';
import { formatPhone } from '@warraq/domain/phone';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { calendars } from './calendar';
import { leftToRight } from './left-to-right';
import { translatorFor } from './translate';

/** A Date, an ISO time or a Baghdad day (yyyy-MM-dd). It is always shown in Baghdad time. */
type Moment = Date | string;

export interface Formatters {
  /** 12,500 IQD */
  money: (dinars: number) => string;
  /** 4:12 PM */
  time: (moment: Moment) => string;
  /** 21:00 as 9:00 PM */
  clock: (time: string) => string;
  /** 0 as Sunday */
  weekday: (weekday: number) => string;
  /** 0 as Sun */
  shortWeekday: (weekday: number) => string;
  /** 9 Jan 2027. Given `now`, this year's dates drop the year. */
  date: (moment: Moment, now?: Date) => string;
  /** Today, Yesterday, Tomorrow, a weekday within six days, or else the date. */
  day: (moment: Moment, now: Date) => string;
  /** Today, 4:12 PM */
  dayAndTime: (moment: Moment, now: Date) => string;
  /** 4:12 PM for a moment of today, and with its day for any other. */
  recentTime: (moment: Moment, now: Date) => string;
  /** 4 min, 2 hr, 3 days: the largest whole unit. */
  wait: (seconds: number) => string;
  /** 9:41 */
  countdown: (seconds: number) => string;
  /** 0770 123 4567 */
  phone: (phone: string) => string;
  /** #1042 */
  orderNumber: (number: number) => string;
}

export function formattersFor(language: Language): Formatters {
  const t = translatorFor(language);
  const { weekdays, shortWeekdays, months } = calendars[language];

  function weekday(index: number): string {
    return weekdays[index] ?? '';
  }

  function clock(time: string): string {
    const hour = Number(time.slice(0, 2));
    return t(hour < 12 ? 'common.morningTime' : 'common.eveningTime', {
      time: `${hour % 12 || 12}${time.slice(2)}`,
    });
  }

  function time(moment: Moment): string {
    return clock(lightFormat(baghdadClock(moment), 'HH:mm'));
  }

  function date(moment: Moment, now?: Date): string {
    const local = baghdadClock(moment);
    const dayAndMonth = `${local.getDate()} ${months[local.getMonth()] ?? ''}`;
    const isThisYear = now && baghdadClock(now).getFullYear() === local.getFullYear();
    return isThisYear ? dayAndMonth : `${dayAndMonth} ${local.getFullYear()}`;
  }

  function day(moment: Moment, now: Date): string {
    const local = baghdadClock(moment);
    const daysAhead = differenceInCalendarDays(local, baghdadClock(now));
    if (daysAhead === 0) return t('common.today');
    if (daysAhead === -1) return t('common.yesterday');
    if (daysAhead === 1) return t('common.tomorrow');
    return Math.abs(daysAhead) < weekdays.length ? weekday(local.getDay()) : date(moment, now);
  }

  function dayAndTime(moment: Moment, now: Date): string {
    return t('common.dayAndTime', { day: day(moment, now), time: time(moment) });
  }

  function wait(seconds: number): string {
    const minutes = Math.floor(Math.max(0, seconds) / 60);
    const hours = Math.floor(minutes / 60);
    if (hours >= 24) return t('common.days', { count: Math.floor(hours / 24) });
    return hours > 0
      ? t('common.hours', { count: hours })
      : t('common.minutes', { count: minutes });
  }

  function countdown(seconds: number): string {
    const left = Math.ceil(Math.max(0, seconds));
    return `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  }

  return {
    money: (dinars) => `${formatAmount(dinars)} ${t('common.currency')}`,
    time,
    clock,
    weekday,
    shortWeekday: (index) => shortWeekdays[index] ?? '',
    date,
    day,
    dayAndTime,
    recentTime: (moment, now) =>
      baghdadDay(moment) === baghdadDay(now) ? time(moment) : dayAndTime(moment, now),
    wait,
    countdown,
    phone: (phone) => leftToRight(formatPhone(phone)),
    orderNumber: (number) => leftToRight(`#${number}`),
  };
}
