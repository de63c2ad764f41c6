import { subDays } from 'date-fns/subDays';

import type { Context } from '../context';

/** An unused quote holds a customer's details. It stays a day, so that a late Confirm hears "expired". */
export async function purgeQuotes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('quotes').where('expiresAt', '<', subDays(now(), 1).toISOString()).execute();
}
