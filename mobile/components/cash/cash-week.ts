import { baghdadClock, shiftDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import { daysInWeek } from 'date-fns/constants';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';

export interface CashWeek {
  firstDay: BaghdadDay;
  lastDay: BaghdadDay;
}

/** The seven days that the chart shows with `day`. Weeks are counted back from today. */
export function weekAround(day: BaghdadDay, today: BaghdadDay): CashWeek {
  const weeksBack = differenceInWeeks(baghdadClock(today), baghdadClock(day));
  const lastDay = shiftDay(today, -weeksBack * daysInWeek);
  return { firstDay: shiftDay(lastDay, 1 - daysInWeek), lastDay };
}
