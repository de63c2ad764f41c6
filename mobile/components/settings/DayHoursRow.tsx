import { closesNextDay } from '@warraq/domain/availability';
import type { OpeningHours } from '@warraq/domain/shop';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { CopyTimesButton } from './CopyTimesButton';
import { TimeButton } from './TimeButton';
import { problemOf } from './week-hours';

interface DayHoursRowProps {
  day: OpeningHours;
  isToday: boolean;
  onChange: (day: OpeningHours) => void;
  onCopy: (() => void) | undefined;
}

export function DayHoursRow({ day, isToday, onChange, onCopy }: DayHoursRowProps): ReactNode {
  const { t, format } = useLocale();
  const name = format.weekday(day.weekday);
  const problem = problemOf(day);

  return (
    <View className="px-4 py-1.5">
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading" color={day.closed ? 'quiet' : 'ink'}>
            {name}
          </Text>
          {isToday && <Chip tone="amber" label={t('common.today')} />}
        </View>
        <Text aria-hidden variant="label" color={day.closed ? 'quiet' : 'action'}>
          {t(day.closed ? 'settings.hours.closed' : 'settings.hours.open')}
        </Text>
        <Toggle
          label={t('settings.hours.openOn', { day: name })}
          value={!day.closed}
          onChange={(open) => onChange({ ...day, closed: !open })}
        />
      </View>
      {!day.closed && (
        <View className="gap-1.5 pb-2 pt-0.5">
          <View className="flex-row gap-2">
            <TimeButton
              label={t('settings.hours.opens')}
              title={t('settings.hours.opensOn', { day: name })}
              time={day.opensAt}
              refused={problem !== undefined}
              onChange={(opensAt) => onChange({ ...day, opensAt })}
            />
            <TimeButton
              label={t('settings.hours.closes')}
              title={t('settings.hours.closesOn', { day: name })}
              time={day.closesAt}
              nextDay={closesNextDay(day)}
              refused={problem !== undefined}
              onChange={(closesAt) => onChange({ ...day, closesAt })}
            />
            <CopyTimesButton dayName={name} onPress={onCopy} />
          </View>
          {problem && <FieldError message={t(`errors.fields.${problem}`)} />}
        </View>
      )}
    </View>
  );
}
