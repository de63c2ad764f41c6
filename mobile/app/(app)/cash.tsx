import { baghdadDay } from '@warraq/domain/baghdad-time';
import { isDay } from '@warraq/domain/cash';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BalanceLink } from '../../components/cash/BalanceLink';
import { weekAround } from '../../components/cash/cash-week';
import { CashRowCard } from '../../components/cash/CashRowCard';
import { DaySummary } from '../../components/cash/DaySummary';
import { WeekChart } from '../../components/cash/WeekChart';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useNow } from '../../hooks/ui/useNow';
import { useCashDay, useCashWeek } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';

export default function CashScreen(): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const today = baghdadDay(now);
  const asked = useLocalSearchParams<{ day?: string }>().day;
  const [day, setDay] = useState(isDay(asked) && asked < today ? asked : today);
  const week = weekAround(day, today);
  const weekQuery = useCashWeek(week.lastDay);
  const dayQuery = useCashDay(day);
  const refresh = (): Promise<unknown> => Promise.all([weekQuery.refetch(), dayQuery.refetch()]);

  return (
    <Screen title={t('cash.title')} subtitle={t('cash.subtitle')} scroll={false}>
      <List
        data={dayQuery.data?.rows}
        keyExtractor={({ orderId, deliveryId }) => [orderId, deliveryId].join()}
        renderItem={({ item }) => <CashRowCard row={item} />}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            <BalanceLink />
            <WeekChart week={week} query={weekQuery} day={day} now={now} onPick={setDay} />
            <DaySummary
              query={dayQuery}
              fromWeek={weekQuery.data?.find((figures) => figures.day === day)}
              now={now}
              onRetry={refresh}
            />
          </View>
        }
      />
    </Screen>
  );
}
