import { baghdadDay, weekdayOf } from '@warraq/domain/baghdad-time';
import type { OpeningHours } from '@warraq/domain/shop';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/RowGroup';
import { DayHoursRow } from './DayHoursRow';
import { canCopyTimes, fromSaturday, withDay, withTimesOf } from './week-hours';

interface WeekHoursEditorProps {
  week: OpeningHours[];
  onChange: (week: OpeningHours[]) => void;
}

export function WeekHoursEditor({ week, onChange }: WeekHoursEditorProps): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const today = weekdayOf(baghdadDay(useNow()));
  const openDays = week.filter(({ closed }) => !closed);

  function copyToAll(day: OpeningHours): void {
    onChange(withTimesOf(week, day));
    const allOpen = openDays.length === week.length;
    toast(t(allOpen ? 'settings.hours.copied' : 'settings.hours.copiedToOpen'), 'info');
  }

  return (
    <>
      <RowGroup>
        {fromSaturday(week).map((day) => (
          <DayHoursRow
            key={day.weekday}
            day={day}
            isToday={day.weekday === today}
            onChange={(changed) => onChange(withDay(week, changed))}
            onCopy={canCopyTimes(week, day) ? () => copyToAll(day) : undefined}
          />
        ))}
      </RowGroup>
      {openDays.length === 0 && (
        <Banner tone="amber" icon="moon-outline" title={t('settings.hours.allClosed')} />
      )}
    </>
  );
}
