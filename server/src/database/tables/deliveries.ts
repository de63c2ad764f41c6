import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { BookingProblem, DeliveryEvent, DeliveryStatus } from '@warraq/domain/delivery';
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
  addedFee: Generated<number>;
}

interface QuotesTable extends Trip {
  /** The company's name for the quote. */
  quoteRef: string;
  pickupLat: number;
  pickupLng: number;
  /** The unfinished delivery to the same phone that the seller was warned of, or 0. */
  activeDeliverySeq: number;
  expiresAt: Time;
}

interface DeliveriesTable extends Trip, Synced {
  seq: GeneratedAlways<number>;
  listRank: GeneratedAlways<number>;
  quoteId: string;
  orderNumber: number | null;
  outsideNumber: number | null;
  foldedName: string;
  externalRef: string;
  status: DeliveryStatus;
  confirming: boolean;
  bookingProblem: BookingProblem | null;
  cashCollected: number | null;
  endReason: string | null;
  driverName: string | null;
  driverPhone: string | null;
  driverSequence: Generated<number>;
  events: Json<DeliveryEvent[]>;
  revision: GeneratedAlways<number>;
  createdAt: Time;
  /** Null while the delivery is active. */
  endedAt: Time | null;
  endedOn: GeneratedAlways<BaghdadDay | null>;
}

/** When to ask the company about each active delivery. */
interface DeliveryChecksTable {
  deliveryId: string;
  dueAt: Time;
  /** How many look-ups in a row the company has answered with `not_booked`. */
  timesNotFound: Generated<number>;
}

interface CashPaymentsTable {
  id: string;
  seq: GeneratedAlways<number>;
  shopId: string;
  amount: number;
  note: string | null;
  createdAt: Time;
  /** The row stays, so that a request held up on the way cannot record the payment again. */
  removed: Generated<boolean>;
}

export interface DeliveryTables {
  quotes: QuotesTable;
  deliveries: DeliveriesTable;
  delivery_checks: DeliveryChecksTable;
  cash_payments: CashPaymentsTable;
}
