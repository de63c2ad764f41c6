import type { UseQueryResult } from '@tanstack/react-query';
import { baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashFigures } from '@warraq/domain/cash';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { CashWeek } from './cash-week';
import { DayBars, DayBarsSkeleton } from './DayBars';
import { describePeriod } from './describe-period';

interface WeekChartProps {
  week: CashWeek;
  query: UseQueryResult<CashFigures[]>;
  day: BaghdadDay;
  now: Date;
  onPick: (day: BaghdadDay) => void;
}

/** The arrows stay when a week fails to load, so that the seller can go back to one that has. */
export function WeekChart({ week, query, day, now, onPick }: WeekChartProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const sales = query.data?.reduce((sum, figures) => sum + figures.sales, 0);

  return (
    <Card flush>
      <View className="flex-row items-center gap-2 p-3">
        <IconButton
          icon="chevron-back"
          label={t('cash.week.earlier')}
          onPress={() => onPick(shiftDay(day, -daysInWeek))}
        />
        <View accessible className="flex-1">
          <Text variant="strong" weight="bold" className="text-center">
            {describePeriod(locale, { from: week.firstDay, to: week.lastDay }, now)}
          </Text>
          {sales !== undefined && (
            <Text variant="caption" color="quiet" className="text-center">
              {t('cash.week.sales', { amount: format.money(sales) })}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('cash.week.later')}
          disabled={week.lastDay === baghdadDay(now)}
          onPress={() => onPick(shiftDay(day, daysInWeek))}
        />
      </View>
      {query.data && <DayBars days={query.data} chosenDay={day} onPick={onPick} />}
      {query.isPending && <DayBarsSkeleton />}
    </Card>
  );
}
