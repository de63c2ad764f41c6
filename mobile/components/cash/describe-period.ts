import { baghdadClock } from '@warraq/domain/baghdad-time';
import type { Period } from '@warraq/domain/cash-balance';
import { isSameMonth } from 'date-fns/isSameMonth';

import type { Locale } from '../../i18n/locales';

/** 1 – 7 Jan 2027. Given `now`, this year's dates drop the year. */
export function describePeriod({ t, format }: Locale, { from, to }: Period, now?: Date): string {
  const last = format.date(to, now);
  if (from === to) return last;
  const start = baghdadClock(from);
  const first = isSameMonth(start, baghdadClock(to)) ? start.getDate() : format.date(from, now);
  return t('cash.week.range', { first, last });
}
