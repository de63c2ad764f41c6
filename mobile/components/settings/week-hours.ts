import { listOf, recordOf } from '@warraq/domain/fields';
import { weekdays } from '@warraq/domain/shop';
import type { OpeningHours } from '@warraq/domain/shop';
import { dayChangesSchema } from '@warraq/domain/shop-changes';
import type { DayChanges } from '@warraq/domain/shop-changes';

type Week = readonly OpeningHours[];

const SATURDAY = 6;

/** A closed day shows no times, so they are neither checked nor sent. */
function withoutHiddenTimes(day: OpeningHours): DayChanges {
  return day.closed ? { weekday: day.weekday, closed: true } : day;
}

export const weekSchema = recordOf({
  week: listOf(dayChangesSchema.transform(withoutHiddenTimes), weekdays.length, 'invalid'),
});

function haveSameTimes(a: DayChanges, b: DayChanges): boolean {
  return a.opensAt === b.opensAt && a.closesAt === b.closesAt;
}

/** Iraq's week starts on Saturday. */
export function fromSaturday(week: Week): OpeningHours[] {
  return [...week.slice(SATURDAY), ...week.slice(0, SATURDAY)];
}

export function withDay(week: Week, changed: OpeningHours): OpeningHours[] {
  return week.map((day) => (day.weekday === changed.weekday ? changed : day));
}

/** Whether the day's times are usable, and some open day has others. */
export function canCopyTimes(week: Week, from: OpeningHours): boolean {
  return (
    from.opensAt !== from.closesAt && week.some((day) => !day.closed && !haveSameTimes(day, from))
  );
}

/** A closed day takes the times too, and stays closed. */
export function withTimesOf(week: Week, { opensAt, closesAt }: OpeningHours): OpeningHours[] {
  return week.map((day) => ({ ...day, opensAt, closesAt }));
}

/** Only what the seller changed, so that another phone's change to the rest of a day holds. */
export function changedDays(before: Week, after: DayChanges[]): DayChanges[] {
  return before.flatMap((old) => {
    const day = after.find(({ weekday }) => weekday === old.weekday) ?? old;
    const { weekday, closed, opensAt, closesAt } = day;
    const changes = {
      ...(closed !== old.closed && { closed }),
      ...(!closed && !haveSameTimes(old, day) && { opensAt, closesAt }),
    };
    return Object.keys(changes).length > 0 ? [{ weekday, ...changes }] : [];
  });
}
