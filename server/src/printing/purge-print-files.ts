import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { inBatches } from '../database/in-batches';
import { printFileKey } from './print-file-key';

const KEEP_UNORDERED_DAYS = 1;
const KEEP_AFTER_LAST_ORDER_DAYS = 30;
const BATCH_SIZE = 100;

/** The soonest that a file can go. An unfinished order counts as ending now, and a deleted shop's not at all. */
function neededUntil(now: Date): RawBuilder<string> {
  return sql`case
    when not exists (select from order_print_files where "fileId" = print_files.id)
    then "createdAt" + make_interval(days => ${KEEP_UNORDERED_DAYS})
    else coalesce((
      select max(coalesce("endedAt", ${now})) + make_interval(days => ${KEEP_AFTER_LAST_ORDER_DAYS})
      from order_print_files
      join orders on orders.id = "orderId"
      join shops on shops.id = orders."shopId"
      where "fileId" = print_files.id and shops."deletedAt" is null
    ), ${now})
  end`;
}

/** The rows go only once their files have, so a failure leaves them for the next run. */
function purgeBatch({ db, files }: Context, now: Date): Promise<number> {
  const isDue = sql<boolean>`"keptUntil" <= ${now}`;
  return db.transaction().execute(async (trx) => {
    const due = trx.selectFrom('print_files').select('id').where(isDue).orderBy('keptUntil');
    const claimed = await due.limit(BATCH_SIZE).forUpdate().skipLocked().execute();
    const isClaimed = sql<boolean>`id = any(${claimed.map(({ id }) => id)})`;

    await trx
      .updateTable('print_files')
      .set({ keptUntil: neededUntil(now) })
      .where(isClaimed)
      .execute();
    const deleted = await trx
      .deleteFrom('print_files')
      .where(isClaimed)
      .where(isDue)
      .returning('id')
      .execute();
    await Promise.all(deleted.map(({ id }) => files.remove(printFileKey(id))));
    return claimed.length;
  });
}

/** Looks at each file whose `keptUntil` has come, and either removes it or moves that time on. */
export function purgePrintFiles(context: Context): Promise<void> {
  return inBatches(BATCH_SIZE, () => purgeBatch(context, context.now()));
}

/** Has the next purge look at the files of a shop that is being deleted. */
export async function releasePrintFiles(trx: Database, shopId: string, now: Date): Promise<void> {
  const ordered = trx
    .selectFrom('order_print_files')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('fileId')
    .where('shopId', '=', shopId);
  await trx.updateTable('print_files').set({ keptUntil: now }).where('id', 'in', ordered).execute();
}
