import { check } from '@warraq/domain/check';
import type { FieldErrorCode } from '@warraq/domain/field-errors';
import type { OpeningHours } from '@warraq/domain/shop';
import { openingHoursSchema } from '@warraq/domain/shop-changes';

type Week = readonly OpeningHours[];

const SATURDAY = 6;

function haveSameTimes(a: OpeningHours, b: OpeningHours): boolean {
  return a.opensAt === b.opensAt && a.closesAt === b.closesAt;
}

/** Iraq's week starts on Saturday. */
export function fromSaturday(week: Week): OpeningHours[] {
  return [...week.slice(SATURDAY), ...week.slice(0, SATURDAY)];
}

/** Why the day's times cannot be saved. A closed day shows none, so it has no problem. */
export function problemOf(day: OpeningHours): FieldErrorCode | undefined {
  const checked = check(openingHoursSchema, day);
  return checked.ok || day.closed ? undefined : Object.values(checked.fields)[0];
}

export function withDay(week: Week, changed: OpeningHours): OpeningHours[] {
  return week.map((day) => (day.weekday === changed.weekday ? changed : day));
}

/** Whether the day's times are usable, and some open day has others. */
export function canCopyTimes(week: Week, from: OpeningHours): boolean {
  return !problemOf(from) && week.some((day) => !day.closed && !haveSameTimes(day, from));
}

/** A closed day takes the times too, and stays closed. */
export function withTimesOf(week: Week, { opensAt, closesAt }: OpeningHours): OpeningHours[] {
  return week.map((day) => ({ ...day, opensAt, closesAt }));
}

/** The days to send. A closed day keeps its earlier times, since nobody has checked its new ones. */
export function changedDays(before: Week, after: Week): OpeningHours[] {
  return before.flatMap((old) => {
    const day = after.find(({ weekday }) => weekday === old.weekday) ?? old;
    if (day.closed) return old.closed ? [] : [{ ...old, closed: true }];
    return !old.closed && haveSameTimes(old, day) ? [] : [day];
  });
}
