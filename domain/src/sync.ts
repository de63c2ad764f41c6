import type { Delivery } from './delivery';
import type { ShopNotification } from './notification';
import type { Order } from './order';

export type Change =
  | { kind: 'order' | 'delivery'; id: string }
  | { kind: 'shop' | 'sections' | 'products' | 'notifications' | 'everything' };

/** What the server sends over the live link. A message can be lost, so only `GET /sync` is whole. */
export interface LiveEvents {
  changes: (changes: Change[]) => void;
}

/** The answer to `GET /sync?since=`. */
export interface SyncState {
  /** The next call's `since`. */
  cursor: string;
  /** Longest waiting first. */
  newOrderIds: string[];
  /** Those of the last 24 hours, earliest first. */
  cancelledOrderIds: string[];
  counts: { activeOrders: number; activeDeliveries: number; unreadNotifications: number };
  /** Just `everything` when `since` is missing or too far back. A change may be named twice. */
  changes: Change[];
  /** The records that `changes` names. */
  orders: Order[];
  deliveries: Delivery[];
  /** The unread ones among the latest that changed, newest first. */
  notifications: ShopNotification[];
}
