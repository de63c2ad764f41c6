import { baghdadDay, weekdayOf } from '@warraq/domain/baghdad-time';
import type { OpeningHours } from '@warraq/domain/shop';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { DayHoursRow } from './DayHoursRow';
import { canCopyTimes, fromSaturday, withDay, withTimesOf } from './week-hours';

interface WeekHoursEditorProps {
  week: OpeningHours[];
  onChange: (week: OpeningHours[]) => void;
}

export function WeekHoursEditor({ week, onChange }: WeekHoursEditorProps): ReactNode {
  const { t, format } = useLocale();
  const [lastEdited, setLastEdited] = useState<number>();
  const today = weekdayOf(baghdadDay(useNow()));
  const openDays = fromSaturday(week).filter(({ closed }) => !closed);
  const model = openDays.find(({ weekday }) => weekday === lastEdited) ?? openDays[0];

  function changeDay(day: OpeningHours): void {
    setLastEdited(day.weekday);
    onChange(withDay(week, day));
  }

  return (
    <>
      <RowGroup>
        {fromSaturday(week).map((day) => (
          <DayHoursRow
            key={day.weekday}
            day={day}
            isToday={day.weekday === today}
            onChange={changeDay}
          />
        ))}
      </RowGroup>
      {model && canCopyTimes(week, model) && (
        <Button
          small
          variant="tinted"
          icon="copy-outline"
          label={t('settings.hours.copy', { day: format.weekday(model.weekday) })}
          onPress={() => onChange(withTimesOf(week, model))}
        />
      )}
      {openDays.length === 0 && (
        <Banner tone="amber" icon="moon-outline" title={t('settings.hours.allClosed')} />
      )}
    </>
  );
}
