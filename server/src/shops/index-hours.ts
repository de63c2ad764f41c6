import { openMinutesOfWeek } from '@warraq/domain/availability';
import type { OpeningHours } from '@warraq/domain/shop';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { inBatches } from '../database/in-batches';

const BATCH_SIZE = 100;

function toMultirange(hours: OpeningHours[]): string {
  const ranges = openMinutesOfWeek(hours).map(({ from, to }) => `[${from},${to})`);
  return `{${ranges.join()}}`;
}

async function indexBatch(trx: Database): Promise<number> {
  const shops = await trx
    .selectFrom('shops')
    .select(['id', 'hours'])
    .where('openMinutes', 'is', null)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  await sql`
    update shops set "openMinutes" = indexed.minutes::int4multirange
    from unnest(
      ${shops.map(({ id }) => id)}::uuid[],
      ${shops.map(({ hours }) => toMultirange(hours))}::text[]
    ) as indexed (id, minutes)
    where shops.id = indexed.id
  `.execute(trx);
  return shops.length;
}

/**
 * Stores the minutes of the week in which each shop is open, so that a list can pass over closed
 * shops without reading them. A trigger clears them when the hours change.
 */
export function indexHours({ db }: Pick<Context, 'db'>): Promise<void> {
  return inBatches(BATCH_SIZE, () => db.transaction().execute(indexBatch));
}
