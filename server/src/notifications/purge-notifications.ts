import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../context';
import { inBatches } from '../database/in-batches';

const KEEP_READ_DAYS = 90;
const BATCH_SIZE = 1_000;

/** Removes old, read notifications about orders and deliveries. Notes and reviews have no `refId`. */
export function purgeNotifications({ db, now }: Context): Promise<void> {
  return inBatches(BATCH_SIZE, async () => {
    const due = db
      .selectFrom('notifications')
      .select('id')
      .where(sql<boolean>`read and "refId" is not null`)
      .where('createdAt', '<=', subDays(now(), KEEP_READ_DAYS).toISOString())
      .orderBy('createdAt')
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const { numDeletedRows } = await db
      .deleteFrom('notifications')
      .where('id', '=', sql<string>`any(array${due})`)
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  });
}
