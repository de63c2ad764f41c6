import { locales } from '../../i18n/locales';
import { fetchNotifications } from '../api/notifications';
import type { Core } from '../core';
import { notificationPath } from './notification-path';

/** Sounds for each cancellation, and hands the system each notification, that is new to this phone. */
export async function announceNotifications(core: Core, unreadCount: number): Promise<void> {
  const { device, http, session, preferences, alerts } = core;
  const { account } = session.getState();
  const latest = unreadCount > 0 ? (await fetchNotifications(http, null)).items : [];
  if (session.getState().account !== account) return;

  const { knownNotificationIds: known, cancellations } = alerts.getState();
  // What an account already has when it signs in is not news.
  const news = latest.filter(({ id, read }) => known && !known.includes(id) && !read).reverse();
  if (known && news.length === 0) return;
  const cancelled = news.filter(({ kind }) => kind === 'order_cancelled');
  alerts.setState({
    knownNotificationIds: latest.map(({ id }) => id),
    cancellations: [...cancellations, ...cancelled],
  });

  if (cancelled.length > 0) device.alarm.chime();
  const channelName = locales[preferences.getState().language].t('alerts.title');
  for (const notification of news) {
    const { title, body } = notification;
    await device.push.showAlert({ title, body, path: notificationPath(notification) }, channelName);
  }
}
