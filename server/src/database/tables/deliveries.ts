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

interface QuotesTable extends Trip {
  /** The company's name for the quote. */
  quoteRef: string;
  pickupLat: number;
  pickupLng: number;
  expiresAt: Time;
}

interface DeliveriesTable extends Trip, Synced {
  seq: GeneratedAlways<number>;
  listRank: GeneratedAlways<number>;
  quoteId: string;
  orderNumber: number | null;
  externalRef: string;
  status: DeliveryStatus;
  confirming: boolean;
  driverName: string | null;
  driverPhone: string | null;
  driverSequence: Generated<number>;
  events: Json<DeliveryEvent[]>;
  revision: GeneratedAlways<number>;
  createdAt: Time;
  /** Null while the delivery is active. */
  endedAt: Time | null;
}

export interface DeliveryTables {
  quotes: QuotesTable;
  deliveries: DeliveriesTable;
  /** When to ask the company about each active delivery. */
  delivery_checks: { deliveryId: string; dueAt: Time };
}
