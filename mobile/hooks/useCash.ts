import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashDay, CashFigures } from '@warraq/domain/cash';
import { useIsFocused } from 'expo-router';

import { useServices } from '../contexts/services';
import { fetchCashDay, fetchCashWeek } from '../services/api/cash';
import type { CacheRules } from '../services/cache/query-client';

const meta: CacheRules = { changedBy: ['order', 'delivery'], saved: 'recent' };

/** The seven days that end on `lastDay`, oldest first. */
export function useCashWeek(lastDay: BaghdadDay): UseQueryResult<CashFigures[]> {
  const { http } = useServices();
  return useQuery({
    queryKey: ['cash', lastDay, 'week'],
    queryFn: () => fetchCashWeek(http, lastDay),
    meta,
    // My profile stays mounted behind the other tabs, where every order's move would fetch this.
    subscribed: useIsFocused(),
  });
}

export function useCashDay(day: BaghdadDay): UseQueryResult<CashDay> {
  const { http } = useServices();
  return useQuery({ queryKey: ['cash', day], queryFn: () => fetchCashDay(http, day), meta });
}
