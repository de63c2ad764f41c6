import { formatAmount } from '@warraq/domain/amount';
import { baghdadClock, weekdayOf } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const TALLEST_BAR = 96;
const EMPTY_BAR = 4;

interface DayBarsProps {
  days: CashFigures[];
  chosenDay: BaghdadDay;
  onPick: (day: BaghdadDay) => void;
}

/** A bar for each day's sales, under a rule that marks the best day's. */
export function DayBars({ days, chosenDay, onPick }: DayBarsProps): ReactNode {
  const { t } = useLocale();
  const bestSales = Math.max(...days.map(({ sales }) => sales));

  return (
    <View className="px-2 pb-3">
      {bestSales > 0 ? (
        <View aria-hidden className="mx-2 flex-row border-b border-line pb-0.5">
          <Text variant="tiny" color="quiet">
            {formatAmount(bestSales)}
          </Text>
        </View>
      ) : (
        <Text variant="detail" color="quiet" className="absolute inset-x-4 top-8 text-center">
          {t('cash.week.noSales')}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('cash.week.chart')} className="flex-row">
        {days.map((figures) => (
          <DayBar
            key={figures.day}
            figures={figures}
            share={bestSales > 0 ? figures.sales / bestSales : 0}
            chosen={figures.day === chosenDay}
            onPress={() => onPick(figures.day)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayBarProps {
  figures: CashFigures;
  /** Of the best day's sales, from 0 to 1. */
  share: number;
  chosen: boolean;
  onPress: () => void;
}

function DayBar({ figures: { day, sales }, share, chosen, onPress }: DayBarProps): ReactNode {
  const { format } = useLocale();
  const weekday = weekdayOf(day);

  return (
    <Pressable
      role="radio"
      aria-label={`${format.weekday(weekday)} ${format.date(day)}`}
      aria-valuetext={format.money(sales)}
      aria-checked={chosen}
      onPress={onPress}
      className="flex-1 items-center gap-1 active:opacity-60"
    >
      <View className="justify-end" style={{ height: TALLEST_BAR }}>
        <View
          className={`w-7 rounded-b rounded-t-lg ${chosen ? 'bg-action' : 'bg-accent/40'}`}
          style={{ height: EMPTY_BAR + share * (TALLEST_BAR - EMPTY_BAR) }}
        />
      </View>
      <Text variant="tiny" color={chosen ? 'action' : 'quiet'} maxFontSizeMultiplier={1.3}>
        {format.shortWeekday(weekday)}
      </Text>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${chosen ? 'bg-action' : 'bg-card'}`}
      >
        <Text variant="label" color={chosen ? 'on-action' : 'ink'} maxFontSizeMultiplier={1.3}>
          {baghdadClock(day).getDate()}
        </Text>
      </View>
    </Pressable>
  );
}

export function DayBarsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row items-end px-2 pb-3 pt-4">
        {[0.5, 0.8, 0.4, 1, 0.7, 0.9, 0.6].map((share) => (
          <View key={share} className="flex-1 items-center gap-2">
            <View
              className="w-7 rounded-b rounded-t-lg bg-well"
              style={{ height: share * TALLEST_BAR }}
            />
            <View className="h-2 w-6 rounded-full bg-well" />
            <View className="h-7 w-7 rounded-full bg-well" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
