import { closesNextDay } from '@warraq/domain/availability';
import type { OpeningHours } from '@warraq/domain/shop';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { TimeButton } from './TimeButton';
import { problemOf } from './week-hours';

interface DayHoursRowProps {
  day: OpeningHours;
  isToday: boolean;
  onChange: (day: OpeningHours) => void;
  /** Adds "Copy to all days". */
  onCopy?: () => void;
}

export function DayHoursRow({ day, isToday, onChange, onCopy }: DayHoursRowProps): ReactNode {
  const { t, format } = useLocale();
  const name = format.weekday(day.weekday);
  const problem = problemOf(day);

  return (
    <View className="px-4 py-1.5">
      <View className="flex-row items-center gap-2">
        <View accessible className="grow">
          <Text variant="strong" weight="bold" color={day.closed ? 'quiet' : 'ink'}>
            {name}
          </Text>
          {isToday && (
            <Text variant="tiny" color="action">
              {t('common.today')}
            </Text>
          )}
        </View>
        {day.closed && <Chip tone="grey" label={t('settings.hours.closed')} />}
        {onCopy && (
          <Button
            small
            variant="plain"
            label={t('settings.hours.copy')}
            onPress={onCopy}
            className="-mx-2 shrink"
          />
        )}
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
          </View>
          {problem && <FieldError message={t(`errors.fields.${problem}`)} />}
        </View>
      )}
    </View>
  );
}
