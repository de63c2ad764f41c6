import type { Language } from '@warraq/domain/language';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import type { AxiosInstance } from 'axios';

import { PAGE_SIZE } from './paging';
import type { Paging } from './paging';

export async function fetchNotifications(
  http: AxiosInstance,
  query: { language: Language } & Paging,
): Promise<NotificationPage> {
  const params = { limit: PAGE_SIZE, ...query };
  return (await http.get<NotificationPage>('/notifications', { params })).data;
}

export async function fetchNotification(
  http: AxiosInstance,
  id: string,
  language: Language,
): Promise<ShopNotification> {
  const path = `/notifications/${encodeURIComponent(id)}`;
  return (await http.get<ShopNotification>(path, { params: { language } })).data;
}
