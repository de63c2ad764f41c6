import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashDay, CashFigures } from '@warraq/domain/cash';
import type { BalanceEntry, NewPayment, Payment } from '@warraq/domain/cash-balance';
import { useIsFocused } from 'expo-router';

import { useServices } from '../contexts/services';
import {
  fetchBalance,
  fetchCashDay,
  fetchCashWeek,
  recordPayment,
  removePayment,
} from '../services/api/cash';
import { refresh } from '../services/cache/query-client';
import type { CacheRules } from '../services/cache/query-client';
import { byCursor, itemsIn } from './records';
import type { ServerList } from './records';

const balanceKey = ['cash', 'balance'];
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

export interface CompanyAccount extends ServerList<BalanceEntry> {
  /** Undefined until it has loaded. */
  balance: number | undefined;
  lastPaymentAt: string | null;
  /** Asks the server again, and rejects if it does not answer. */
  fetchBalance: () => Promise<number>;
}

export function useCompanyAccount(): CompanyAccount {
  const { http } = useServices();
  const query = useInfiniteQuery({
    queryKey: balanceKey,
    queryFn: ({ pageParam: cursor }) => fetchBalance(http, cursor),
    ...byCursor,
    meta: { changedBy: ['delivery'], saved: 'firstPages' },
    // Sync does not tell of another phone's payments, so it is asked for while it is in view.
    staleTime: 0,
    refetchInterval: 60_000,
    subscribed: useIsFocused(),
  });
  const latest = query.data?.pages[0];
  return {
    query,
    items: itemsIn(query.data),
    balance: latest?.balance,
    lastPaymentAt: latest?.lastPaymentAt ?? null,
    fetchBalance: async () =>
      (await query.refetch({ throwOnError: true })).data?.pages[0]?.balance ?? 0,
  };
}

/** It is pending until the balance is up to date, so that the old balance is never offered again. */
function useBalanceMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useServices();
  const refreshBalance = (): Promise<void> => refresh(queryClient, { queryKey: balanceKey });
  return useMutation({
    mutationFn,
    onSuccess: refreshBalance,
    // The change may have reached the server, and only its reply been lost.
    onError: () => void refreshBalance(),
  });
}

export function useRecordPaymentOnline(id: string): UseMutationResult<Payment, Error, NewPayment> {
  const { http } = useServices();
  return useBalanceMutation((payment) => recordPayment(http, id, payment));
}

export function useRemovePaymentOnline(): UseMutationResult<void, Error, string> {
  const { http } = useServices();
  return useBalanceMutation((id) => removePayment(http, id));
}
