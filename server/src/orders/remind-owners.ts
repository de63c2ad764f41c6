import type { Language } from '@warraq/domain/language';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';

interface Reminder {
  shopId: string;
  phone: string;
  language: Language;
  remindedBefore: string | null;
}

const UNANSWERED_MINUTES = 2;
const MINUTES_BETWEEN_REMINDERS = 10;
const BATCH = 100;

const smsText: Record<Language, string> = {
  ar: 'ورّاق: لديك طلب جديد ينتظر ردّك. افتح التطبيق.',
  en: 'Warraq: a new order is waiting for your answer. Open the app.',
};

/** Marks the owners as reminded before any SMS goes, so that two servers never both send one. */
function claimReminders(db: Database, now: Date): Promise<Reminder[]> {
  const due = db
    .selectFrom('accounts')
    .innerJoin('shops', 'shops.id', 'accounts.shopId')
    .select(['shops.id', 'shops.language', 'accounts.remindedAt as remindedBefore'])
    .where((eb) =>
      eb('remindedAt', 'is', null).or(
        'remindedAt',
        '<=',
        subMinutes(now, MINUTES_BETWEEN_REMINDERS).toISOString(),
      ),
    )
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('orders')
          .whereRef('orders.shopId', '=', 'accounts.shopId')
          .where('orders.status', '=', sql.lit('new'))
          .where('orders.createdAt', '<=', subMinutes(now, UNANSWERED_MINUTES).toISOString())
          // The last SMS covered every order that was overdue by then.
          .where(
            sql<boolean>`orders."createdAt" + make_interval(mins => ${UNANSWERED_MINUTES}) > coalesce("remindedAt", '-infinity')`,
          ),
      ),
    )
    .limit(BATCH)
    .forNoKeyUpdate('accounts')
    .skipLocked();
  return db
    .updateTable('accounts')
    .from(due.as('due'))
    .set({ remindedAt: now })
    .whereRef('accounts.shopId', '=', 'due.id')
    .returning(['accounts.shopId', 'accounts.phone', 'due.language', 'due.remindedBefore'])
    .execute();
}

async function sendReminder(
  { db, sms, log }: Context,
  { shopId, phone, language, remindedBefore }: Reminder,
): Promise<void> {
  const outcome = await sms.send(phone, smsText[language], 'reminder');
  if (outcome === 'sent') return;
  log.warn({ shopId, outcome }, 'reminder not sent');
  if (outcome === 'refused' || outcome === 'unconfirmed') return;
  await db
    .updateTable('accounts')
    .set({ remindedAt: remindedBefore })
    .where('shopId', '=', shopId)
    .execute();
}

/** A closed app cannot ring, so an unanswered order sends the owner an SMS. */
export async function remindOwners(context: Context): Promise<void> {
  const reminders = await claimReminders(context.db, context.now());
  await Promise.all(reminders.map((reminder) => sendReminder(context, reminder)));
}
