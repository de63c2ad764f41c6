import { baghdadDay, baghdadInstant } from '@warraq/domain/baghdad-time';
import { weekdays } from '@warraq/domain/shop';
import type { OpeningHours } from '@warraq/domain/shop';
import { addMinutes } from 'date-fns/addMinutes';

// A day cannot open and close at the same time, so it has one closed minute.
const CLOSES_AT = '23:59';

export const sampleHours: OpeningHours[] = weekdays.map((weekday) => ({
  weekday,
  closed: false,
  opensAt: '00:00',
  closesAt: CLOSES_AT,
}));

export function nearestOpenInstant(instant: Date): Date {
  return instant < baghdadInstant(baghdadDay(instant), CLOSES_AT)
    ? instant
    : addMinutes(instant, -1);
}
