import type { BookingProblem, DeliveryStatus } from '@warraq/domain/delivery';
import type { ShopStatus } from '@warraq/domain/shop';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Synced, Time } from './columns';

/** The optional facts are missing from what release 1.0 stored. */
export interface DeliveryFacts {
  kind: 'delivery_update';
  status: DeliveryStatus;
  orderNumber: number | null;
  outsideNumber?: number | null;
  customerName: string;
  driverName: string | null;
  endReason?: string | null;
  bookingProblem?: BookingProblem | null;
}

/** Stored as facts and worded when read, so that old notifications follow a change of language. */
export type NotificationFacts =
  | { kind: 'new_order'; orderNumber: number; total: number }
  | {
      kind: 'order_cancelled';
      orderNumber: number;
      by: 'customer' | 'platform';
      note: string | null;
    }
  | DeliveryFacts
  | { kind: 'admin_note'; title: string; body: string }
  | { kind: 'approval'; status: Exclude<ShopStatus, 'pending'>; reason: string | null };

interface NotificationsTable extends Synced {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  refId: string | null;
  facts: Json<NotificationFacts>;
  read: Generated<boolean>;
  createdAt: Time;
}

export interface NotificationTables {
  notifications: NotificationsTable;
}
