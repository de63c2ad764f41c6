import { startOfHour } from 'date-fns/startOfHour';

import type { Database } from '../database/connect';
import type { SmsGateway } from './sms';

interface Ceiling {
  db: Database;
  now: () => Date;
  perHour: number;
}

/** Caps what all servers together send in one clock hour, so that abuse has a known cost. */
export function withHourlyCeiling(gateway: SmsGateway, { db, now, perHour }: Ceiling): SmsGateway {
  return {
    async send(phone, text) {
      const hour = startOfHour(now());
      const claimed = await db
        .insertInto('sms_counts')
        .values({ hour, count: 1 })
        .onConflict((conflict) =>
          conflict
            .column('hour')
            .doUpdateSet((eb) => ({ count: eb('sms_counts.count', '+', 1) }))
            .where('sms_counts.count', '<', perHour),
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
