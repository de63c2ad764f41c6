import { baghdadDay, weekdayOf } from '@warraq/domain/baghdad-time';
import type { OpeningHours } from '@warraq/domain/shop';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/RowGroup';
import { DayHoursRow } from './DayHoursRow';
import { fromSaturday, problemOf, withDay, withTimesOf } from './week-hours';

interface WeekHoursEditorProps {
  week: OpeningHours[];
  onChange: (week: OpeningHours[]) => void;
}

export function WeekHoursEditor({ week, onChange }: WeekHoursEditorProps): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const today = weekdayOf(baghdadDay(useNow()));
  const [lastEdited, setLastEdited] = useState<number | null>(null);

  const days = fromSaturday(week);
  const openDays = days.filter(({ closed }) => !closed);
  // One row offers its times to the others: the one that the seller has just set.
  const dayToCopy = openDays.find(({ weekday }) => weekday === lastEdited) ?? openDays[0];

  function edit(day: OpeningHours): void {
    setLastEdited(day.weekday);
    onChange(withDay(week, day));
  }

  function copyToAll(day: OpeningHours): void {
    onChange(withTimesOf(week, day));
    const allOpen = openDays.length === days.length;
    toast(t(allOpen ? 'settings.hours.copied' : 'settings.hours.copiedToOpen'), 'info');
  }

  return (
    <>
      <RowGroup>
        {days.map((day) => (
          <DayHoursRow
            key={day.weekday}
            day={day}
            isToday={day.weekday === today}
            onChange={edit}
            onCopy={day === dayToCopy && !problemOf(day) ? () => copyToAll(day) : undefined}
          />
        ))}
      </RowGroup>
      {openDays.length === 0 && (
        <Banner tone="amber" icon="moon-outline" title={t('settings.hours.allClosed')} />
      )}
    </>
  );
}
