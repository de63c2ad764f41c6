import { startOfHour } from 'date-fns/startOfHour';

import type { Database } from '../database/connect';
import type { SmsGateway, SmsOutcome } from './sms';

interface Ceiling {
  db: Database;
  now: () => Date;
  perHour: number;
}

// Anyone can ask for codes, so a flood of them must leave room for the owners' reminders.
const shareOfCeiling = { code: 0.8, reminder: 1 };

export interface CappedSms {
  send: (
    phone: string,
    text: string,
    kind: keyof typeof shareOfCeiling,
  ) => Promise<SmsOutcome | 'over_ceiling'>;
}

/** Caps what all servers together send in one clock hour, so that abuse has a known cost. */
export function withHourlyCeiling(gateway: SmsGateway, { db, now, perHour }: Ceiling): CappedSms {
  return {
    async send(phone, text, kind) {
      const hour = startOfHour(now());
      const claimed = await db
        .insertInto('sms_counts')
        .values({ hour, count: 1 })
        .onConflict((conflict) =>
          conflict
            .column('hour')
            .doUpdateSet((eb) => ({ count: eb('sms_counts.count', '+', 1) }))
            .where('sms_counts.count', '<', Math.floor(perHour * shareOfCeiling[kind])),
        )
        .returning('count')
        .executeTakeFirst();
      if (!claimed) return 'over_ceiling';

      const outcome = await gateway.send(phone, text);
      // Retries during an outage must not use up the hour.
      if (outcome === 'unavailable') {
        await db
          .updateTable('sms_counts')
          .set((eb) => ({ count: eb('count', '-', 1) }))
          .where('hour', '=', hour.toISOString())
          .execute();
      }
      return outcome;
    },
  };
}
