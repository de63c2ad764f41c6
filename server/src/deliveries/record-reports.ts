import { isDeepStrictEqual } from 'node:util';

import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { applyReport, isNews } from '@warraq/domain/delivery-progress';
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
import { deliveryColumns } from './read-deliveries';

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
  const { id, shopId, status, orderNumber, customerName, driverName } = delivery;
  await addNotification(trx, {
    shopId,
    refId: id,
    facts: { kind: 'delivery_update', status, orderNumber, customerName, driverName },
    createdAt,
  });
}

async function saveWithOrder(
  trx: Database,
  before: DeliveryRow,
  after: DeliveryRow,
): Promise<void> {
  const { id, orderId, status, confirming, events, driverName, driverPhone, driverSequence } =
    after;
  await trx
    .updateTable('deliveries')
    .set({
      status,
      confirming,
      driverName,
      driverPhone,
      driverSequence,
      events: JSON.stringify(events),
      endedAt: isActiveDelivery(after) ? null : events.at(-1)?.at,
    })
    .where('id', '=', id)
    .execute();
  if (orderId === null) return;
  for (const step of events.slice(before.events.length)) await followStep(trx, orderId, step);
}

/**
 * The only place where a delivery changes. Its steps, its order's moves and their notifications
 * commit together. `sellerKnows` is a status that the seller learns from their own request's answer.
 */
export async function recordReports(
  { db, live, now }: Context,
  id: string,
  reports: DeliveryReport[],
  { sellerKnows }: { sellerKnows?: ReportedStatus } = {},
): Promise<Delivery> {
  const { delivery, hasChanged } = await db.transaction().execute(async (trx) => {
    const before = await lockDelivery(trx, id);
    // Any word about a booking, even an empty list of events, settles whether it was made.
    let after = { ...before, confirming: false };
    for (const report of reports) {
      const next = { ...after, ...applyReport(after, report, now()) };
      if (isNews(after, next) && next.status !== sellerKnows) await notify(trx, next, now());
      after = next;
    }

    const hasChanged = !isDeepStrictEqual(before, after);
    if (hasChanged) await saveWithOrder(trx, before, after);
    await scheduleCheck(trx, after, now());
    const { driverSequence, ...delivery } = after;
    return { delivery, hasChanged };
  });

  if (hasChanged) live.tell(delivery.shopId, [...changesTo(delivery), { kind: 'notifications' }]);
  return delivery;
}
