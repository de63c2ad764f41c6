import { baghdadDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { ShopNotification } from '@warraq/domain/notification';

type Row = { id: string; day: BaghdadDay } | ShopNotification;

/** Puts a heading before the first notification of each Baghdad day. */
export function groupByDay(notifications: ShopNotification[]): Row[] {
  return notifications.flatMap((notification, index): Row[] => {
    const day = baghdadDay(notification.createdAt);
    const previous = notifications[index - 1];
    const startsDay = !previous || baghdadDay(previous.createdAt) !== day;
    return startsDay ? [{ id: `before-${notification.id}`, day }, notification] : [notification];
  });
}
