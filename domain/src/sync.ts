/** Says only what changed; the app fetches it. */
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
  counts: { activeOrders: number; activeDeliveries: number; unreadNotifications: number };
  /** Just `everything` when `since` is missing or too far back. A change may be named twice. */
  changes: Change[];
}
