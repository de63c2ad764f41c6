import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';

// Iraq keeps no summer time, and named zones are unreliable on Hermes.
const UTC_OFFSET_HOURS = 3;

/** A calendar day in Baghdad, as yyyy-MM-dd. */
export type BaghdadDay = string;

/** A date whose hours, minutes and weekday read as Baghdad's clocks do, in any time zone. */
export function baghdadClock(instant: Date | string): UTCDate {
  return addHours(new UTCDate(instant), UTC_OFFSET_HOURS);
}

export function baghdadDay(instant: Date | string): BaghdadDay {
  return lightFormat(baghdadClock(instant), 'yyyy-MM-dd');
}

/** The instant at which Baghdad's clocks show `time` (HH:mm) on `day`. */
export function baghdadInstant(day: BaghdadDay, time = '00:00'): Date {
  return addHours(new Date(`${day}T${time}:00Z`), -UTC_OFFSET_HOURS);
}

export function shiftDay(day: BaghdadDay, days: number): BaghdadDay {
  return lightFormat(addDays(new UTCDate(day), days), 'yyyy-MM-dd');
}

/** 0 is Sunday. */
export function weekdayOf(day: BaghdadDay): number {
  return new UTCDate(day).getDay();
}

/** 0 is Sunday's first minute in Baghdad. */
export function minuteOfWeek(instant: Date): number {
  const clock = baghdadClock(instant);
  return (clock.getDay() * 24 + clock.getHours()) * 60 + clock.getMinutes();
}
