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

/** For a shop still open after midnight, the working day that comes next is today's. */
export function tomorrowsOpening(hours: readonly OpeningHours[], now: Date): Date {
  const today = baghdadDay(now);
  const lastNight = spanOn(hours, shiftDay(today, -1));
  const todaysOpening = openingFrom(hours, today);
  if (lastNight && now < lastNight.closesAt && now < todaysOpening) return todaysOpening;
  return openingFrom(hours, shiftDay(today, 1));
}
