import type { Page } from './api';
import type { DeliveryStatus } from './delivery';

export type NotificationKind =
  'new_order' | 'order_cancelled' | 'delivery_update' | 'admin_note' | 'approval';

export interface ShopNotification {
  id: string;
  shopId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The order or delivery that it is about. */
  refId: string | null;
  /** Only on a `delivery_update`: the step that it tells of, or that support is needed. */
  deliveryStatus?: DeliveryStatus | 'untraced';
  read: boolean;
  createdAt: string;
}

export interface NotificationPage extends Page<ShopNotification> {
  unreadCount: number;
}
