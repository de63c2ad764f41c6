import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { addSeconds } from 'date-fns/addSeconds';

import type { Database } from '../database/connect';

/** Longer than the calls to the company take, so that a check never overtakes one still running. */
const UNANSWERED_SECONDS = 30;
const QUIET_SECONDS = 120;

export interface DueCheck extends Pick<Delivery, 'id' | 'status' | 'confirming'> {
  timesNotFound: number;
}

/** Call it in each transaction that makes a delivery or hears of one. */
export async function scheduleCheck(trx: Database, delivery: Delivery, now: Date): Promise<void> {
  if (!isActiveDelivery(delivery)) {
    await trx.deleteFrom('delivery_checks').where('deliveryId', '=', delivery.id).execute();
    return;
  }
  const dueAt = addSeconds(now, delivery.confirming ? UNANSWERED_SECONDS : QUIET_SECONDS);
  await trx
    .insertInto('delivery_checks')
    .values({ deliveryId: delivery.id, dueAt })
    .onConflict((conflict) =>
      conflict.column('deliveryId').doUpdateSet({ dueAt, timesNotFound: 0 }),
    )
    .execute();
}

export async function countNotFound(db: Database, deliveryId: string, now: Date): Promise<void> {
  await db
    .updateTable('delivery_checks')
    .set((eb) => ({
      timesNotFound: eb('timesNotFound', '+', 1),
      dueAt: addSeconds(now, QUIET_SECONDS),
    }))
    .where('deliveryId', '=', deliveryId)
    .execute();
}

/** Claiming only postpones a check, so it falls due again if this server dies or gets no answer. */
export function claimChecks(db: Database, now: Date, limit: number): Promise<DueCheck[]> {
  return db
    .with('due', (query) =>
      query
        .selectFrom('delivery_checks')
        .select('deliveryId')
        .where('dueAt', '<=', now.toISOString())
        .orderBy('dueAt')
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('delivery_checks')
    .from('due')
    .innerJoin('deliveries', 'deliveries.id', 'due.deliveryId')
    .set({ dueAt: addSeconds(now, UNANSWERED_SECONDS) })
    .whereRef('delivery_checks.deliveryId', '=', 'due.deliveryId')
    .returning(['deliveries.id', 'deliveries.status', 'deliveries.confirming', 'timesNotFound'])
    .execute();
}
