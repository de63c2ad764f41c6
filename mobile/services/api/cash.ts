import type { Page } from '@warraq/domain/api';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { CashDay, CashFigures } from '@warraq/domain/cash';
import type { AxiosInstance } from 'axios';

export async function fetchCashDay(http: AxiosInstance, day: BaghdadDay): Promise<CashDay> {
  return (await http.get<CashDay>('/cash', { params: { day } })).data;
}

export async function fetchCashWeek(
  http: AxiosInstance,
  lastDay: BaghdadDay,
): Promise<CashFigures[]> {
  return (await http.get<Page<CashFigures>>('/cash/week', { params: { day: lastDay } })).data.items;
}
