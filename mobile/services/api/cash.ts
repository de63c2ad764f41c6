import type { Page } from '@warraq/domain/api';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashDay, CashFigures } from '@warraq/domain/cash';
import type {
  BalancePage,
  NewPayment,
  Payment,
  Period,
  Statement,
} from '@warraq/domain/cash-balance';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './paging';

export async function fetchCashDay(http: AxiosInstance, day: BaghdadDay): Promise<CashDay> {
  return (await http.get<CashDay>('/cash', { params: { day } })).data;
}

export async function fetchCashWeek(
  http: AxiosInstance,
  lastDay: BaghdadDay,
): Promise<CashFigures[]> {
  return (await http.get<Page<CashFigures>>('/cash/week', { params: { day: lastDay } })).data.items;
}

export async function fetchBalance(
  http: AxiosInstance,
  cursor: string | null,
): Promise<BalancePage> {
  const params = { limit: PAGE_SIZE, cursor };
  return (await http.get<BalancePage>('/cash/balance', { params })).data;
}

export async function fetchStatement(http: AxiosInstance, period: Period): Promise<Statement> {
  return (await http.get<Statement>('/cash/statement', { params: period })).data;
}

export async function recordPayment(
  http: AxiosInstance,
  id: string,
  payment: NewPayment,
): Promise<Payment> {
  return (await http.put<Payment>(`/cash/payments/${id}`, payment)).data;
}

export async function removePayment(http: AxiosInstance, id: string): Promise<void> {
  await http.delete(`/cash/payments/${id}`);
}
