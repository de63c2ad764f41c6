import { clamp } from 'date-fns/clamp';

import { isActiveDelivery } from './delivery';
import type { Delivery, DeliveryStatus } from './delivery';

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
}

export interface DeliveryProgress extends Pick<
  Delivery,
  'status' | 'events' | 'driverName' | 'driverPhone'
> {
  /** The report that named the driver, so that an older one cannot bring the last driver back. */
  driverSequence: number;
}

/** The steps that a report (column) adds to a delivery in each status (row). */
// prettier-ignore
const stepsAdded: Record<DeliveryStatus, Partial<Record<ReportedStatus, ReportedStatus[]>>> = {
  requested: { assigned: ['assigned'], picked_up: ['picked_up'], delivered: ['picked_up', 'delivered'], cancelled: ['cancelled'], failed: ['failed'] },
  assigned:  {                         picked_up: ['picked_up'], delivered: ['picked_up', 'delivered'], cancelled: ['cancelled'], failed: ['failed'] },
  picked_up: {                                                   delivered: ['delivered'],              cancelled: ['cancelled'], failed: ['failed'] },
  delivered: {},
  cancelled: {},
  failed:    {},
};

function withSteps(
  progress: DeliveryProgress,
  report: DeliveryReport,
  now: Date,
): DeliveryProgress {
  const steps = stepsAdded[progress.status][report.status] ?? [];
  // The company's clock may be off, and a timeline must run forwards.
  const lastStepAt = progress.events.at(-1)?.at ?? now;
  const at = clamp(report.at, { start: lastStepAt, end: now }).toISOString();
  return {
    ...progress,
    status: steps.at(-1) ?? progress.status,
    events: [...progress.events, ...steps.map((status) => ({ status, at }))],
  };
}

function withDriver(progress: DeliveryProgress, report: DeliveryReport): DeliveryProgress {
  const { sequence, driverName = null, driverPhone = null } = report;
  const namesDriver = driverName !== null || driverPhone !== null;
  if (!namesDriver || sequence <= progress.driverSequence) return progress;
  return { ...progress, driverName, driverPhone, driverSequence: sequence };
}

export function applyReport(
  progress: DeliveryProgress,
  report: DeliveryReport,
  now: Date,
): DeliveryProgress {
  if (!isActiveDelivery(progress)) return progress;
  return withDriver(withSteps(progress, report, now), report);
}

/** Whether the seller should be told: of each step, and of another driver coming to the shop. */
export function isNews(before: DeliveryProgress, after: DeliveryProgress): boolean {
  const isOtherDriver =
    after.driverName !== before.driverName || after.driverPhone !== before.driverPhone;
  return after.status !== before.status || (after.status === 'assigned' && isOtherDriver);
}
