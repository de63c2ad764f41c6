import { closesNextDay } from '@warraq/domain/availability';
import type { OpeningHours } from '@warraq/domain/shop';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { TimeButton } from './TimeButton';

interface DayHoursRowProps {
  day: OpeningHours;
  isToday: boolean;
  onChange: (day: OpeningHours) => void;
}

export function DayHoursRow({ day, isToday, onChange }: DayHoursRowProps): ReactNode {
  const { t, format } = useLocale();
  const name = format.weekday(day.weekday);
  const hasEqualTimes = !day.closed && day.opensAt === day.closesAt;

  return (
    <View className="px-3 py-0.5">
      <View className="flex-row items-center gap-1.5">
        <View accessible className="w-12">
          <Text
            aria-label={name}
            variant="strong"
            color={day.closed ? 'quiet' : 'ink'}
            maxFontSizeMultiplier={1.3}
          >
            {format.shortWeekday(day.weekday)}
          </Text>
          {isToday && (
            <Text variant="tiny" color="amber" maxFontSizeMultiplier={1.3}>
              {t('common.today')}
            </Text>
          )}
        </View>
        {day.closed ? (
          <Text aria-hidden color="quiet" className="flex-1 text-center">
            {t('settings.hours.closed')}
          </Text>
        ) : (
          <>
            <TimeButton
              title={t('settings.hours.opensOn', { day: name })}
              time={day.opensAt}
              refused={hasEqualTimes}
              onChange={(opensAt) => onChange({ ...day, opensAt })}
            />
            <Text aria-hidden color="quiet" className="-mx-1">
              –
            </Text>
            <TimeButton
              title={t('settings.hours.closesOn', { day: name })}
              time={day.closesAt}
              nextDay={closesNextDay(day)}
              refused={hasEqualTimes}
              onChange={(closesAt) => onChange({ ...day, closesAt })}
            />
          </>
        )}
        <Toggle
          label={t('settings.hours.openOn', { day: name })}
          value={!day.closed}
          onChange={(open) => onChange({ ...day, closed: !open })}
        />
      </View>
      {hasEqualTimes && <FieldError message={t('errors.fields.hours_equal')} />}
    </View>
  );
}
