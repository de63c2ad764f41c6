import { subDays } from 'date-fns/subDays';

import type { Context } from '../context';

const KEEP_ANONYMISED_ORDERS_DAYS = 90;

/** The shop's anonymised orders and deliveries go with it. */
export async function purgeDeletedShops({ db, now }: Context): Promise<void> {
  const due = db
    .selectFrom('shops')
    .select('id')
    .where('deletedAt', '<=', subDays(now(), KEEP_ANONYMISED_ORDERS_DAYS).toISOString())
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('shops').where('id', 'in', due).execute();
}
