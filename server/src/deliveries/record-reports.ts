import { isDeepStrictEqual } from 'node:util';

import { canCancelDelivery, isActiveDelivery, needsSupport } from '@warraq/domain/delivery';
import type { BookingProblem, Delivery } from '@warraq/domain/delivery';
import { applyReport, isFurther, isNews } from '@warraq/domain/delivery-progress';
import type {
  DeliveryProgress,
  DeliveryReport,
  ReportedStatus,
} from '@warraq/domain/delivery-progress';
import type { Change } from '@warraq/domain/sync';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import { addNotification } from '../notifications/add-notification';
import { scheduleCheck } from './check-schedule';
import { followStep } from './linked-order';
import { deliveryColumns, getDelivery } from './read-deliveries';

type DeliveryRow = Delivery & DeliveryProgress;

/** An ending that we conclude ourselves, where the company reports none. */
export function ownReport(status: ReportedStatus, at: Date): DeliveryReport {
  return { sequence: 0, status, at: at.toISOString() };
}

export function changesTo({ id, orderId }: Delivery): Change[] {
  const delivery: Change = { kind: 'delivery', id };
  return orderId === null ? [delivery] : [delivery, { kind: 'order', id: orderId }];
}

/** Locks its order first, as booking does. */
async function lockDelivery(trx: Database, id: string): Promise<DeliveryRow> {
  const delivery = trx.selectFrom('deliveries').where('id', '=', id);
  await trx
    .selectFrom('orders')
    .select('id')
    .where('id', '=', delivery.select('orderId'))
    .forNoKeyUpdate()
    .execute();
  return delivery
    .select([...deliveryColumns, 'driverSequence'])
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('delivery'));
}

async function notify(trx: Database, delivery: Delivery, createdAt: Date): Promise<void> {
  await addNotification(trx, {
    shopId: delivery.shopId,
    refId: delivery.id,
    facts: {
      kind: 'delivery_update',
      status: delivery.status,
      orderNumber: delivery.orderNumber,
      outsideNumber: delivery.outsideNumber,
      customerName: delivery.customerName,
      driverName: delivery.driverName,
      endReason: delivery.endReason,
      bookingProblem: delivery.bookingProblem,
    },
    createdAt,
  });
}

async function saveWithOrder(
  trx: Database,
  before: DeliveryRow,
  after: DeliveryRow,
): Promise<void> {
  const { id, orderId, events } = after;
  await trx
    .updateTable('deliveries')
    .set({
      status: after.status,
      confirming: after.confirming,
      bookingProblem: after.bookingProblem,
      driverName: after.driverName,
      driverPhone: after.driverPhone,
      driverSequence: after.driverSequence,
      cashCollected: after.cashCollected,
      endReason: after.endReason,
      events: JSON.stringify(events),
      endedAt: isActiveDelivery(after) ? null : events.at(-1)?.at,
    })
    .where('id', '=', id)
    .execute();
  if (orderId === null) return;
  // A step that is filled in late moves nothing: the order may be on its next delivery by now.
  const stepsForwards = events.filter(({ status }) => isFurther(status, before.status));
  for (const step of stepsForwards) await followStep(trx, orderId, step);
}

/** A late report must not bring a driver's name back into a deleted account. */
function isAnonymised({ customerPhone }: Delivery): boolean {
  return customerPhone === '';
}

/** A failure that skips a number keeps its last check, which tells whether a driver has the goods. */
function mayHideAPickup(before: Delivery, after: Delivery, reports: DeliveryReport[]): boolean {
  const skipsANumber = reports.some(({ sequence }) => sequence >= after.events.length);
  return canCancelDelivery(before) && after.status === 'failed' && skipsANumber;
}

interface Circumstances {
  /** A status that the seller learns from their own request's answer, and needs no notification of. */
  sellerKnows?: ReportedStatus;
  bookingProblem?: BookingProblem | null;
}

/**
 * The only place where a delivery changes. Its steps, its order's moves and their notifications
 * commit together.
 */
export async function recordReports(
  { db, live, now }: Context,
  id: string,
  reports: DeliveryReport[],
  { sellerKnows, bookingProblem = null }: Circumstances = {},
): Promise<Delivery> {
  const { delivery, hasChanged } = await db.transaction().execute(async (trx) => {
    const before = await lockDelivery(trx, id);
    // Any word about a booking, even an empty list of events, settles whether the company has it.
    let after = isActiveDelivery(before)
      ? { ...before, confirming: false, bookingProblem }
      : before;
    for (const report of isAnonymised(before) ? [] : reports) {
      const next = { ...after, ...applyReport(after, report, now()) };
      if (isNews(after, next) && next.status !== sellerKnows) await notify(trx, next, now());
      after = next;
    }
    if (needsSupport(after) && !needsSupport(before)) await notify(trx, after, now());

    const hasChanged = !isDeepStrictEqual(before, after);
    if (hasChanged) await saveWithOrder(trx, before, after);
    if (!mayHideAPickup(before, after, reports)) await scheduleCheck(trx, after, now());
    return { delivery: await getDelivery(trx, before), hasChanged };
  });

  if (hasChanged) live.tell(delivery.shopId, [...changesTo(delivery), { kind: 'notifications' }]);
  return delivery;
}
