import type { ShopNotification } from '@warraq/domain/notification';
import type { SyncState } from '@warraq/domain/sync';

import { locales } from '../../i18n/locales';
import type { Dependencies } from '../dependencies';
import { notificationPath } from './notification-path';

const REMEMBERED_NOTIFICATIONS = 100;

/** What an account already has at its first sync, when nothing is known, is not news. */
function isNews(id: string, knownIds: string[] | null): boolean {
  return knownIds !== null && !knownIds.includes(id);
}

function announceCancellations({ device, alerts }: Dependencies, orderIds: string[]): void {
  const { knownCancelledIds, unseenCancelledIds } = alerts.getState();
  const news = orderIds.filter((id) => isNews(id, knownCancelledIds));
  alerts.setState({
    knownCancelledIds: orderIds,
    unseenCancelledIds: [...unseenCancelledIds, ...news],
  });
  if (news.length > 0) device.alarm.chime();
}

function announceNotifications(deps: Dependencies, unread: ShopNotification[]): void {
  const { device, preferences, alerts } = deps;
  const known = alerts.getState().knownNotificationIds;
  const latestIds = new Set([...unread.map(({ id }) => id), ...(known ?? [])]);
  alerts.setState({ knownNotificationIds: [...latestIds].slice(0, REMEMBERED_NOTIFICATIONS) });

  const channelName = locales[preferences.getState().language].t('alerts.title');
  for (const notification of unread.filter(({ id }) => isNews(id, known)).reverse()) {
    const { title, body } = notification;
    const alert = { title, body, path: notificationPath(notification) };
    // The Notifications tab still lists one that the system did not show.
    device.push.showAlert(alert, channelName).catch(() => undefined);
  }
}

/** Tells the seller of whatever in a sync's reply is new to this phone. */
export function announceNews(deps: Dependencies, reply: SyncState): void {
  deps.alerts.setState({ newOrderIds: reply.newOrderIds });
  announceCancellations(deps, reply.cancelledOrderIds);
  announceNotifications(deps, reply.notifications);
}
