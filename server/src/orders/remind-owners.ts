import type { Language } from '@warraq/domain/language';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';

interface Reminder {
  shopId: string;
  phone: string;
  language: Language;
  waiting: number;
}

const UNANSWERED_MINUTES = 2;
const MINUTES_BETWEEN_REMINDERS = 10;
const REMINDERS_PER_ORDER = 3;
const BATCH = 100;

function arabicOrders(count: number): string {
  if (count === 1) return 'طلب جديد';
  if (count === 2) return 'طلبان جديدان';
  const form = new Intl.PluralRules('ar').select(count);
  if (form === 'few') return `${count} طلبات جديدة`;
  return form === 'many' ? `${count} طلباً جديداً` : `${count} طلب جديد`;
}

const smsText: Record<Language, (waiting: number) => string> = {
  ar: (waiting) => `ورّاق: لديك ${arabicOrders(waiting)} بانتظار ردّك. افتح التطبيق.`,
  en: (waiting) =>
    `Warraq: ${waiting} new ${waiting === 1 ? 'order is' : 'orders are'} waiting for your answer. Open the app.`,
};

/** When the owner's latest SMS went, or the one before it, and so on. */
function reminderTime(nthLatest: number): RawBuilder<Date> {
  return sql`coalesce("reminderTimes"[${nthLatest}], '-infinity')`;
}

/** Marks the owners as reminded before any SMS goes, so that two servers never both send one. */
function claimReminders(db: Database, now: Date): Promise<Reminder[]> {
  const overdueAt = sql<Date>`orders."createdAt" + make_interval(mins => ${UNANSWERED_MINUTES})`;
  const due = db
    .selectFrom('accounts')
    .innerJoin('shops', 'shops.id', 'accounts.shopId')
    .select(['shops.id', 'shops.language'])
    .where(reminderTime(1), '<=', subMinutes(now, MINUTES_BETWEEN_REMINDERS))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('orders')
          .whereRef('orders.shopId', '=', 'accounts.shopId')
          .where('orders.status', '=', sql.lit('new'))
          .where('orders.createdAt', '<=', subMinutes(now, UNANSWERED_MINUTES).toISOString())
          // An SMS covers every order that is overdue by then.
          .where(overdueAt, '>', reminderTime(REMINDERS_PER_ORDER)),
      ),
    )
    .limit(BATCH)
    .forNoKeyUpdate('accounts')
    .skipLocked();
  const waiting = sql<number>`(select count(*) from orders where orders."shopId" = due.id and segment = 'new')`;
  return db
    .updateTable('accounts')
    .from(due.as('due'))
    .set({ reminderTimes: sql`${now}::timestamptz || "reminderTimes"[:${REMINDERS_PER_ORDER}]` })
    .whereRef('accounts.shopId', '=', 'due.id')
    .returning(['accounts.shopId', 'accounts.phone', 'due.language', waiting.as('waiting')])
    .execute();
}

async function sendReminder(
  { db, sms, log }: Context,
  { shopId, phone, language, waiting }: Reminder,
): Promise<void> {
  const outcome = await sms.send(phone, smsText[language](waiting), 'reminder');
  if (outcome === 'sent') return;
  log.warn({ shopId, outcome }, 'reminder not sent');
  if (outcome === 'refused' || outcome === 'unconfirmed') return;
  await db
    .updateTable('accounts')
    .set({ reminderTimes: sql`"reminderTimes"[2:]` })
    .where('shopId', '=', shopId)
    .execute();
}

/** A phone may not ring, so an order that stays unanswered sends the owner up to three SMS. */
export async function remindOwners(context: Context): Promise<void> {
  const reminders = await claimReminders(context.db, context.now());
  await Promise.all(reminders.map((reminder) => sendReminder(context, reminder)));
}
