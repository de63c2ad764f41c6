import { baghdadDay, baghdadInstant, minuteOfWeek, shiftDay, weekdayOf } from './baghdad-time';
import type { BaghdadDay } from './baghdad-time';
import { weekdays } from './shop';
import type { OpeningHours, Shop } from './shop';

export interface OpenSpan {
  opensAt: Date;
  closesAt: Date;
}

/** `opensAt` is null when no opening is in sight: every day is closed, or the pause has no end. */
export type Availability =
  | { state: 'open'; closesAt: Date }
  | { state: 'closed' | 'paused'; opensAt: Date | null }
  | { state: 'unapproved' };

type OpenSwitch = Pick<Shop, 'isOpen' | 'pausedUntil'>;

const ANY_SUNDAY = '2027-01-03';
const MINUTES_IN_WEEK = 7 * 24 * 60;

export function closesNextDay({
  opensAt,
  closesAt,
}: Pick<OpeningHours, 'opensAt' | 'closesAt'>): boolean {
  return closesAt < opensAt;
}

/** A span belongs to the day on which it opens. */
export function spanOn(hours: readonly OpeningHours[], day: BaghdadDay): OpenSpan | null {
  const weekday = weekdayOf(day);
  const dayHours = hours.find((candidate) => candidate.weekday === weekday);
  if (!dayHours || dayHours.closed) return null;
  const closingDay = closesNextDay(dayHours) ? shiftDay(day, 1) : day;
  return {
    opensAt: baghdadInstant(day, dayHours.opensAt),
    closesAt: baghdadInstant(closingDay, dayHours.closesAt),
  };
}

/** The week's spans in `minuteOfWeek`'s terms. `to` is the first closed minute. */
export function openMinutesOfWeek(hours: readonly OpeningHours[]): { from: number; to: number }[] {
  return weekdays.flatMap((weekday) => {
    const span = spanOn(hours, shiftDay(ANY_SUNDAY, weekday));
    if (!span) return [];
    const [from, to] = [minuteOfWeek(span.opensAt), minuteOfWeek(span.closesAt)];
    if (from < to) return [{ from, to }];
    // Saturday night runs into the start of the week.
    return [
      { from, to: MINUTES_IN_WEEK },
      { from: 0, to },
    ];
  });
}

function currentOrNextSpan(hours: readonly OpeningHours[], instant: Date): OpenSpan | null {
  const today = baghdadDay(instant);
  // Yesterday's span may run past midnight, and a shop open one day a week opens in seven.
  for (let offset = -1; offset <= 7; offset += 1) {
    const span = spanOn(hours, shiftDay(today, offset));
    if (span && instant < span.closesAt) return span;
  }
  return null;
}

function firstOpenInstant(hours: readonly OpeningHours[], from: Date): Date | null {
  const span = currentOrNextSpan(hours, from);
  if (!span) return null;
  return span.opensAt > from ? span.opensAt : from;
}

/** A timed pause ends by the clock alone, so nothing has to run to reopen the shop. */
export function isSwitchOn({ isOpen, pausedUntil }: OpenSwitch, now: Date): boolean {
  return isOpen || (pausedUntil !== null && new Date(pausedUntil) <= now);
}

export function availabilityOf(
  shop: OpenSwitch & Pick<Shop, 'status' | 'hours'>,
  now: Date,
): Availability {
  if (shop.status !== 'approved') return { state: 'unapproved' };
  if (!isSwitchOn(shop, now)) {
    const opensAt = shop.pausedUntil
      ? firstOpenInstant(shop.hours, new Date(shop.pausedUntil))
      : null;
    return { state: 'paused', opensAt };
  }
  const span = currentOrNextSpan(shop.hours, now);
  if (span && span.opensAt <= now) return { state: 'open', closesAt: span.closesAt };
  return { state: 'closed', opensAt: span?.opensAt ?? null };
}
