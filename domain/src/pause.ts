import { spanOn } from './availability';
import { baghdadDay, baghdadInstant, shiftDay } from './baghdad-time';
import type { BaghdadDay } from './baghdad-time';
import { weekdays } from './shop';
import type { OpeningHours } from './shop';

/**
 * When a pause until `day` ends: at the first opening from that day on. Midnight would not do,
 * since the day before may close after it.
 */
export function openingFrom(hours: readonly OpeningHours[], day: BaghdadDay): Date {
  for (let offset = 0; offset < weekdays.length; offset += 1) {
    const span = spanOn(hours, shiftDay(day, offset));
    if (span) return span.opensAt;
  }
  return baghdadInstant(day);
}

/** The next opening, and also the one after it if the next is later today. */
export function comingOpenings(hours: readonly OpeningHours[], now: Date): Date[] {
  const today = baghdadDay(now);
  const laterToday = spanOn(hours, today)?.opensAt;
  const afterToday = openingFrom(hours, shiftDay(today, 1));
  return laterToday && now < laterToday ? [laterToday, afterToday] : [afterToday];
}

/** When Baghdad's clocks next show `time` (HH:mm). */
export function nextTimeOfDay(time: string, now: Date): Date {
  const today = baghdadInstant(baghdadDay(now), time);
  return now < today ? today : baghdadInstant(shiftDay(baghdadDay(now), 1), time);
}
