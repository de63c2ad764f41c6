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

export async function markNotificationRead(http: AxiosInstance, id: string): Promise<void> {
  await http.put(`/notifications/${encodeURIComponent(id)}`, { read: true });
}

/** `refId` is an order's or a delivery's id. */
export async function markNotificationsReadAbout(
  http: AxiosInstance,
  refId: string,
): Promise<void> {
  // The reply is a page of the list, which nothing here reads.
  await http.put('/notifications', { read: true, refId }, { params: { limit: 1 } });
}

export async function markAllNotificationsRead(http: AxiosInstance): Promise<void> {
  await http.put('/notifications', { read: true });
}
