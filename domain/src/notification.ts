import type { Page } from './api';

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
  read: boolean;
  createdAt: string;
}

export interface NotificationPage extends Page<ShopNotification> {
  unreadCount: number;
}
