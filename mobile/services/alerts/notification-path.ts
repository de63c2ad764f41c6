import type { ShopNotification } from '@warraq/domain/notification';

import type { AlertPath } from '../../device/device';

/** The screen that a notification opens. */
export function notificationPath({ id, kind, refId }: ShopNotification): AlertPath {
  if (refId && (kind === 'new_order' || kind === 'order_cancelled')) return `/order/${refId}`;
  if (refId && kind === 'delivery_update') return `/delivery/${refId}`;
  return `/note/${id}`;
}
