import type { DeliveryEvent, DeliveryStatus } from '@warraq/domain/delivery';
import type { Pin } from '@warraq/domain/pin';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Synced, Time } from './columns';

interface Trip extends Pin {
  id: Generated<string>;
  shopId: string;
  orderId: string | null;
  customerName: string;
  customerPhone: string;
  addressText: string;
  cashToCollect: number;
  note: string | null;
  fee: number;
}

interface DeliveriesTable extends Trip, Synced {
  seq: GeneratedAlways<number>;
  quoteId: string;
  orderNumber: number | null;
  externalRef: string;
  status: DeliveryStatus;
  confirming: boolean;
  driverName: string | null;
  driverPhone: string | null;
  events: Json<DeliveryEvent[]>;
  createdAt: Time;
  /** Null while the delivery is active. */
  endedAt: Time | null;
}

export interface DeliveryTables {
  quotes: Trip & { expiresAt: Time };
  deliveries: DeliveriesTable;
}
