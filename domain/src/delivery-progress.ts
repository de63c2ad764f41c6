import { clamp } from 'date-fns/clamp';

import { deliveryStatuses, endedUndelivered, isActiveDelivery } from './delivery';
import type { Delivery, DeliveryEvent, DeliveryStatus } from './delivery';
import { foldName } from './text';

export const reportedStatuses = [
  'assigned',
  'picked_up',
  'delivered',
  'cancelled',
  'failed',
] as const;
export type ReportedStatus = (typeof reportedStatuses)[number];

/** The company's word on a delivery. It may come twice, late or out of order. */
export interface DeliveryReport {
  /** Counts up from 1 in the order in which things happened. */
  sequence: number;
  status: ReportedStatus;
  at: string;
  driverName?: string | null;
  driverPhone?: string | null;
  reason?: string | null;
  cashCollected?: number | null;
}

type Driver = Pick<Delivery, 'driverName' | 'driverPhone'>;

export interface DeliveryProgress
  extends Driver, Pick<Delivery, 'status' | 'events' | 'endReason' | 'cashCollected'> {
  /** The report that named the driver, so that an older one cannot bring the last driver back. */
  driverSequence: number;
}

export function isFurther(status: DeliveryStatus, than: DeliveryStatus): boolean {
  return deliveryStatuses.indexOf(status) > deliveryStatuses.indexOf(than);
}

/** Puts a step in its place. One that is there already keeps the earlier of its two times. */
function withStep(events: DeliveryEvent[], step: DeliveryEvent, now: Date): DeliveryEvent[] {
  const earlier = events.filter(({ status }) => isFurther(step.status, status));
  const later = events.filter(({ status }) => isFurther(status, step.status));
  // The company's clock may be off, and a timeline must run forwards.
  const room = { start: earlier.at(-1)?.at ?? now, end: events[earlier.length]?.at ?? now };
  return [...earlier, { status: step.status, at: clamp(step.at, room).toISOString() }, ...later];
}

function withSteps(
  progress: DeliveryProgress,
  { status, at }: DeliveryReport,
  now: Date,
): DeliveryProgress {
  const impliesPickup = status === 'delivered' && isFurther('picked_up', progress.status);
  const events = impliesPickup
    ? withStep(progress.events, { status: 'picked_up', at }, now)
    : progress.events;
  return {
    ...progress,
    status: isFurther(status, progress.status) ? status : progress.status,
    events: withStep(events, { status, at }, now),
  };
}

function areDifferentDrivers(a: Driver, b: Driver): boolean {
  if (a.driverName && b.driverName) return foldName(a.driverName) !== foldName(b.driverName);
  return a.driverPhone !== null && b.driverPhone !== null && a.driverPhone !== b.driverPhone;
}

function withDriver(progress: DeliveryProgress, report: DeliveryReport): DeliveryProgress {
  const { sequence, driverName = null, driverPhone = null } = report;
  if (driverName === null && driverPhone === null) return progress;

  const reported = { driverName, driverPhone };
  const [newer, older] =
    sequence > progress.driverSequence ? [reported, progress] : [progress, reported];
  const sameDriver = areDifferentDrivers(newer, older) ? newer : older;
  return {
    ...progress,
    driverName: newer.driverName ?? sameDriver.driverName,
    driverPhone: newer.driverPhone ?? sameDriver.driverPhone,
    driverSequence: Math.max(sequence, progress.driverSequence),
  };
}

function withOutcome(progress: DeliveryProgress, report: DeliveryReport): DeliveryProgress {
  const { reason = null, cashCollected = null } = report;
  if (endedUndelivered(report)) return { ...progress, endReason: progress.endReason ?? reason };
  if (report.status !== 'delivered') return progress;
  return { ...progress, cashCollected: progress.cashCollected ?? cashCollected };
}

/** A status only moves forwards, and a delivery ends once. A late report fills in what it knows. */
export function applyReport(
  progress: DeliveryProgress,
  report: DeliveryReport,
  now: Date,
): DeliveryProgress {
  const bothEnd = !isActiveDelivery(progress) && !isActiveDelivery(report);
  if (bothEnd && report.status !== progress.status) return progress;
  return withOutcome(withDriver(withSteps(progress, report, now), report), report);
}

/** Whether the seller should be told: of each step, and of another driver coming to the shop. */
export function isNews(before: DeliveryProgress, after: DeliveryProgress): boolean {
  const isOtherDriver =
    after.driverName !== before.driverName || after.driverPhone !== before.driverPhone;
  return after.status !== before.status || (after.status === 'assigned' && isOtherDriver);
}
