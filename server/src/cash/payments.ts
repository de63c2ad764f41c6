import type { NewPayment, Payment } from '@warraq/domain/cash-balance';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict, notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { lockShop } from '../shops/get-shop';

export const paymentColumns = [
  sql.lit('payment' as const).as('kind'),
  'id',
  'amount',
  'note',
  'createdAt as at',
] as const;

/** The phone makes the id, so a repeat finds the first payment and changes nothing. */
export async function recordPayment(
  { db, now }: Context,
  which: OwnId,
  { amount, note }: NewPayment,
): Promise<Payment> {
  await db.transaction().execute(async (trx) => {
    // An account that is being deleted must not gain a note after its notes are erased.
    await lockShop(trx, which.shopId, now());
    await trx
      .insertInto('cash_payments')
      .values({ ...which, amount, note, createdAt: now() })
      .onConflict((clash) => clash.column('id').doNothing())
      .execute();
  });
  const { removed, ...payment } = await db
    .selectFrom('cash_payments')
    .select([...paymentColumns, 'removed'])
    .where((eb) => eb.and(which))
    .executeTakeFirstOrThrow(() => notFound('payment'));
  if (removed) throw conflict('deleted', 'This payment has been removed.');
  return payment;
}

/** Removing what is gone succeeds. */
export async function removePayment(db: Database, { id, shopId }: OwnId): Promise<void> {
  const payment = await db
    .selectFrom('cash_payments')
    .select('shopId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!payment) return;
  if (payment.shopId !== shopId) throw notFound('payment');
  await db
    .updateTable('cash_payments')
    .set({ removed: true, note: null })
    .where('id', '=', id)
    .execute();
}
