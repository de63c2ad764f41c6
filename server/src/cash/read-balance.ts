import { baghdadDay, baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import { balanceChange } from '@warraq/domain/cash-balance';
import type {
  BalanceEntry,
  BalancePage,
  DriversDay,
  Payment,
  Period,
  Statement,
} from '@warraq/domain/cash-balance';
import { patternField, recordOf } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { InferType } from 'yup';

import type { Database } from '../database/connect';
import type { Tables } from '../database/tables/tables';
import { pagingFields, toPage } from '../http/paging';
import { paymentColumns } from './payments';
import { driverCash } from './read-cash';

/** A cursor is the last entry's time in milliseconds, and its `seq`. */
export const balanceQuery = recordOf({
  limit: pagingFields.limit,
  cursor: patternField(/^\d{13}-\d{1,15}$/, 'invalid')
    .nullable()
    .optional(),
});

/** `seq` orders the entries that share a time. A day's is 0. */
type Placed<Entry> = Entry & { seq: number };

function newestFirst(a: Placed<BalanceEntry>, b: Placed<BalanceEntry>): number {
  return Date.parse(b.at) - Date.parse(a.at) || b.seq - a.seq;
}

function withoutSeq({ seq, ...entry }: Placed<BalanceEntry>): BalanceEntry {
  return entry;
}

function deliveredFor(shopId: string): RawBuilder<boolean> {
  return sql`"shopId" = ${shopId} and status = 'delivered'`;
}

function paidFor(shopId: string): RawBuilder<boolean> {
  return sql`"shopId" = ${shopId} and not removed`;
}

function selectDays(
  db: Database,
  shopId: string,
): SelectQueryBuilder<Tables, 'deliveries', Placed<DriversDay>> {
  const day = sql<BaghdadDay>`to_char("endedOn", 'YYYY-MM-DD')`;
  return db
    .selectFrom('deliveries')
    .select([
      sql.lit('day' as const).as('kind'),
      day.as('id'),
      day.as('day'),
      sql<number>`count(*)`.as('deliveries'),
      sql<number>`sum(${driverCash})::bigint`.as('driverCash'),
      sql<number>`sum(fee)`.as('driverFees'),
      sql<string>`max("endedAt")`.as('at'),
      sql.lit(0).as('seq'),
    ])
    .where(deliveredFor(shopId))
    .groupBy('endedOn')
    .orderBy('endedOn', 'desc');
}

function selectPayments(
  db: Database,
  shopId: string,
): SelectQueryBuilder<Tables, 'cash_payments', Placed<Payment>> {
  return db
    .selectFrom('cash_payments')
    .select([...paymentColumns, 'seq'])
    .where(paidFor(shopId))
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc');
}

/** As things stand now, or as they stood when the day `before` began. */
function sumUp(
  db: Database,
  shopId: string,
  before?: BaghdadDay,
): Promise<Pick<BalancePage, 'balance' | 'lastPaymentAt'>> {
  let deliveries = db.selectFrom('deliveries').where(deliveredFor(shopId));
  let payments = db.selectFrom('cash_payments').where(paidFor(shopId));
  if (before) {
    deliveries = deliveries.where('endedOn', '<', before);
    payments = payments.where('createdAt', '<', baghdadInstant(before).toISOString());
  }
  const earned = deliveries.select(sql`coalesce(sum(${driverCash} - fee), 0)`.as('earned'));
  return payments
    .select([
      sql<number>`(${earned} - coalesce(sum(amount), 0))::bigint`.as('balance'),
      sql<string | null>`max("createdAt")`.as('lastPaymentAt'),
    ])
    .executeTakeFirstOrThrow();
}

/** So that a total and the entries beside it agree, whatever is written meanwhile. */
function atOneMoment<Result>(
  db: Database,
  read: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

export function readBalance(
  db: Database,
  shopId: string,
  { cursor, limit }: InferType<typeof balanceQuery>,
): Promise<BalancePage> {
  return atOneMoment(db, async (trx) => {
    let days = selectDays(trx, shopId).limit(limit + 1);
    let payments = selectPayments(trx, shopId).limit(limit + 1);
    if (cursor) {
      const [milliseconds, seq] = cursor.split('-');
      const at = new Date(Number(milliseconds));
      const last = sql`(${at}::timestamptz, ${seq}::bigint)`;
      days = days
        .where('endedOn', '<=', baghdadDay(at))
        .having(sql`(max("endedAt"), 0)`, '<', last);
      payments = payments.where(sql`("createdAt", seq)`, '<', last);
    }
    const entries = [...(await days.execute()), ...(await payments.execute())].sort(newestFirst);
    const { items, nextCursor } = toPage(
      entries,
      limit,
      ({ at, seq }) => `${Date.parse(at)}-${seq}`,
    );
    return { ...(await sumUp(trx, shopId)), items: items.map(withoutSeq), nextCursor };
  });
}

export function readStatement(
  db: Database,
  shopId: string,
  { from, to }: Period,
): Promise<Statement> {
  return atOneMoment(db, async (trx) => {
    const days = await selectDays(trx, shopId)
      .where('endedOn', '>=', from)
      .where('endedOn', '<=', to)
      .execute();
    const payments = await selectPayments(trx, shopId)
      .where('createdAt', '>=', baghdadInstant(from).toISOString())
      .where('createdAt', '<', baghdadInstant(shiftDay(to, 1)).toISOString())
      .execute();
    const items = [...days, ...payments].sort(newestFirst).reverse().map(withoutSeq);
    const { balance: openingBalance } = await sumUp(trx, shopId, from);
    const closingBalance = items.reduce((sum, entry) => sum + balanceChange(entry), openingBalance);
    return { from, to, openingBalance, closingBalance, items };
  });
}
