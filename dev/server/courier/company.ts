import { randomUUID } from 'node:crypto';

import type { DeliveryStatus } from '@warraq/domain/delivery';
import { canCancelDelivery } from '@warraq/domain/delivery';
import { isFurther } from '@warraq/domain/delivery-progress';
import type { DeliveryReport, ReportedStatus } from '@warraq/domain/delivery-progress';
import type {
  BookingRequest,
  CourierEvent,
  CourierQuote,
  Trip,
} from '@warraq/server/gateways/courier';
import { addSeconds } from 'date-fns/addSeconds';

import { feeByDistance } from './fee';

export const courierModes = ['timer', 'manual', 'refuse', 'timeout', 'book_then_timeout'] as const;
export type CourierMode = (typeof courierModes)[number];

export type Happening = Omit<DeliveryReport, 'sequence' | 'at'>;

export interface BookingSummary {
  deliveryId: string;
  status: DeliveryStatus;
  shopName: string;
  shopPhone: string;
  customerName: string;
  cashToCollect: number;
  fee: number;
}

interface BookedDriver {
  request: BookingRequest;
  fee: number;
  bookedAt: Date;
  /** A driver booked in `manual` mode stays under manual control. */
  followsTimer: boolean;
}

const USUAL_DRIVER = { driverName: 'حيدر كريم', driverPhone: '+9647800000311' };

const timetable: { status: ReportedStatus; afterSeconds: number }[] = [
  { status: 'assigned', afterSeconds: 5 },
  { status: 'picked_up', afterSeconds: 20 },
  { status: 'delivered', afterSeconds: 45 },
];

/** The books of a made-up delivery company, kept in memory. */
export class Company {
  mode: CourierMode = 'timer';
  /** Null charges by distance. */
  fee: number | null = null;

  private readonly quotedFees = new Map<string, number>();
  private readonly drivers = new Map<string, BookedDriver>();
  private readonly events = new Map<string, CourierEvent[]>();
  private readonly closedReferences = new Set<string>();

  constructor(private readonly clock: () => Date) {}

  quote(trip: Trip): CourierQuote | 'refused' {
    if (this.mode === 'refuse') return 'refused';
    const quote = { quoteRef: randomUUID(), fee: this.fee ?? feeByDistance(trip) };
    this.quotedFees.set(quote.quoteRef, quote.fee);
    return quote;
  }

  book(reference: string, request: BookingRequest): CourierEvent[] | 'refused' {
    if (this.drivers.has(reference)) return this.eventsOf(reference);
    const fee = this.quotedFees.get(request.quoteRef);
    if (this.mode === 'refuse' || fee === undefined || this.closedReferences.has(reference)) {
      return 'refused';
    }
    const followsTimer = this.mode !== 'manual';
    this.drivers.set(reference, { request, fee, bookedAt: this.clock(), followsTimer });
    return [];
  }

  lookUp(reference: string): CourierEvent[] | 'not_booked' {
    return this.drivers.has(reference) ? this.eventsOf(reference) : 'not_booked';
  }

  cancel(reference: string): CourierEvent[] | 'not_booked' {
    this.closedReferences.add(reference);
    if (this.mode !== 'refuse' && canCancelDelivery({ status: this.statusOf(reference) })) {
      this.record(reference, { status: 'cancelled' });
    }
    return this.lookUp(reference);
  }

  /** Writes an event in the books without sending it. The same happening twice is the same event. */
  record(reference: string, happening: Happening, at = this.clock()): CourierEvent {
    const details = happening.status === 'assigned' ? { ...USUAL_DRIVER, ...happening } : happening;
    const { status, driverName, driverPhone } = details;
    const events = this.eventsOf(reference);
    const earlier = events.findLast((event) => event.status === status);
    const isSameDriver = earlier?.driverName === driverName && earlier?.driverPhone === driverPhone;
    if (earlier && isSameDriver) return earlier;

    const event = { ...details, reference, sequence: events.length + 1, at: at.toISOString() };
    this.events.set(reference, [...events, event]);
    return event;
  }

  /** Loses a booking, as a company would whose database was restored from a backup. */
  forget(reference: string): void {
    this.drivers.delete(reference);
  }

  /** Moves the drivers along the timetable, and returns the events that this made. */
  advanceDrivers(): CourierEvent[] {
    if (this.mode !== 'timer') return [];
    const made: CourierEvent[] = [];
    for (const [reference, { bookedAt, followsTimer }] of this.drivers) {
      if (!followsTimer) continue;
      for (const { status, afterSeconds } of timetable) {
        const dueAt = addSeconds(bookedAt, afterSeconds);
        if (dueAt <= this.clock() && isFurther(status, this.statusOf(reference))) {
          made.push(this.record(reference, { status }, dueAt));
        }
      }
    }
    return made;
  }

  /** One for each booked driver, newest first. */
  bookings(): BookingSummary[] {
    return Array.from(this.drivers, ([reference, { request, fee }]) => ({
      deliveryId: reference,
      status: this.statusOf(reference),
      shopName: request.pickup.name,
      shopPhone: request.pickup.phone,
      customerName: request.dropoff.name,
      cashToCollect: request.cashToCollect,
      fee,
    })).reverse();
  }

  private eventsOf(reference: string): CourierEvent[] {
    return this.events.get(reference) ?? [];
  }

  /** The furthest status, since events can be recorded in any order. */
  private statusOf(reference: string): DeliveryStatus {
    return this.eventsOf(reference).reduce<DeliveryStatus>(
      (furthest, { status }) => (isFurther(status, furthest) ? status : furthest),
      'requested',
    );
  }
}
