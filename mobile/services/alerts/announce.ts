import type { ShopNotification } from '@warraq/domain/notification';
import type { SyncState } from '@warraq/domain/sync';

import { keepNumbersInOrder } from '../../i18n/left-to-right';
import { ringingOrderIds } from '../../stores/alerts';
import { cached } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';
import { notificationPath } from './notification-path';
import { cancellationAlert } from './order-alerts';

const REMEMBERED_NOTIFICATIONS = 100;

/** What an account already has at its first sync, when nothing is known, is not news. */
function isNews(id: string, knownIds: string[] | null): boolean {
  return knownIds !== null && !knownIds.includes(id);
}

function takeNewCancellations(deps: Dependencies, orderIds: string[]): string[] {
  const { alerts } = deps;
  const { knownCancelledIds, unseenCancelledIds } = alerts.getState();
  // Release 1.0 kept no such list, so after an upgrade the orders in hand tell what is news.
  const heldIds = cached(deps, ({ orders }) => orders.query)?.items.map(({ id }) => id);
  const known = knownCancelledIds ?? orderIds.filter((id) => !heldIds?.includes(id));
  const news = orderIds.filter((id) => isNews(id, known));
  alerts.setState({
    knownCancelledIds: orderIds,
    unseenCancelledIds: [...unseenCancelledIds, ...news],
  });
  return news;
}

/** Earliest first. New and cancelled orders are left out, since the bell tells of those. */
function takeNewUpdates({ alerts }: Dependencies, unread: ShopNotification[]): ShopNotification[] {
  const known = alerts.getState().knownNotificationIds;
  const latestIds = new Set([...unread.map(({ id }) => id), ...(known ?? [])]);
  alerts.setState({ knownNotificationIds: [...latestIds].slice(0, REMEMBERED_NOTIFICATIONS) });
  return unread
    .filter(
      ({ id, kind }) => isNews(id, known) && kind !== 'new_order' && kind !== 'order_cancelled',
    )
    .reverse();
}

/** Tells the seller of whatever in a sync's reply is new to this phone, with one sound at most. */
export function announceNews(deps: Dependencies, reply: SyncState): void {
  const { device, alerts } = deps;
  alerts.setState({ newOrderIds: reply.newOrderIds });
  let isSounding = ringingOrderIds(alerts.getState()).length > 0;

  for (const orderId of takeNewCancellations(deps, reply.cancelledOrderIds)) {
    const alert = cancellationAlert(deps, orderId);
    if (isSounding) device.push.showAlert(alert, 'none');
    else device.alarm.chime(alert);
    isSounding = true;
  }

  for (const update of takeNewUpdates(deps, reply.notifications)) {
    const alert = {
      title: keepNumbersInOrder(update.title),
      body: keepNumbersInOrder(update.body),
      path: notificationPath(update),
    };
    const isTrouble = update.deliveryStatus === 'failed' || update.deliveryStatus === 'untraced';
    if (isTrouble)
      alerts.setState({ deliveryTroubles: [...alerts.getState().deliveryTroubles, update] });
    if (isTrouble && !isSounding) device.alarm.chime(alert);
    else device.push.showAlert(alert, isSounding ? 'none' : 'usual');
    isSounding = true;
  }
}
