import type { IncomingHttpHeaders } from 'node:http';

import type { DeliveryReport } from '@warraq/domain/delivery-progress';
import type { Checked } from '@warraq/domain/check';
import type { Pin } from '@warraq/domain/pin';

export interface Trip {
  pickup: Pin;
  dropoff: Pin;
  cashToCollect: number;
}

export interface CourierQuote {
  quoteRef: string;
  fee: number;
}

export interface Stop extends Pin {
  name: string;
  phone: string;
  addressText: string;
}

export interface BookingRequest extends Trip {
  quoteRef: string;
  pickup: Stop;
  dropoff: Stop;
  note: string | null;
}

/** All that has happened to a booking, oldest first. */
export interface Booking {
  events: DeliveryReport[];
}

export interface CourierEvent extends DeliveryReport {
  reference: string;
}

export interface IncomingEvent {
  headers: IncomingHttpHeaders;
  rawBody: string;
}

/** The company gave no usable answer, so what we asked for may or may not have happened. */
export class CourierUnreachable extends Error {
  override name = 'CourierUnreachable';
}

/** The delivery company. Each call to it ends within a time limit, or rejects with `CourierUnreachable`. */
export interface Courier {
  quote: (trip: Trip) => Promise<CourierQuote | 'refused'>;
  /** One reference books one driver, however often it is sent. */
  book: (reference: string, request: BookingRequest) => Promise<Booking | 'refused'>;
  lookUp: (reference: string) => Promise<Booking | 'not_booked'>;
  /**
   * The cancel was refused if the booking comes back without a `cancelled` event.
   * After `not_booked`, the company never books that reference.
   */
  cancel: (reference: string) => Promise<Booking | 'not_booked'>;
  readEvent: (incoming: IncomingEvent, now: Date) => Checked<CourierEvent> | 'bad_signature';
}
