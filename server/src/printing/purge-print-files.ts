import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import { printFileKey } from './print-file-key';

const KEEP_UNORDERED_DAYS = 1;
const KEEP_AFTER_LAST_ORDER_DAYS = 30;
const BATCH_SIZE = 100;

/** No order needs the file any more, and it is not a fresh upload that waits for its first one. */
function isDue(now: Date): RawBuilder<boolean> {
  return sql`
    not exists (
      select from order_print_files
      join orders on orders.id = "orderId"
      join shops on shops.id = orders."shopId"
      where "fileId" = print_files.id
        and shops."deletedAt" is null
        and ("endedAt" is null or "endedAt" > ${subDays(now, KEEP_AFTER_LAST_ORDER_DAYS)})
    )
    and (
      print_files."createdAt" <= ${subDays(now, KEEP_UNORDERED_DAYS)}
      or exists (select from order_print_files where "fileId" = print_files.id)
    )`;
}

/** The rows go only once their files have, so a failure leaves them for the next run. */
function purgeBatch({ db, files, now }: Context): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const due = trx.selectFrom('print_files').select('id').where(isDue(now()));
    const claimed = await due.limit(BATCH_SIZE).forUpdate().skipLocked().execute();
    if (claimed.length === 0) return 0;

    // Asked again under the lock, since an order may have taken the file just before it.
    const deleted = await trx
      .deleteFrom('print_files')
      .where(
        'id',
        'in',
        claimed.map(({ id }) => id),
      )
      .where(isDue(now()))
      .returning('id')
      .execute();
    await Promise.all(deleted.map(({ id }) => files.remove(printFileKey(id))));
    return claimed.length;
  });
}

export async function purgePrintFiles(context: Context): Promise<void> {
  if ((await purgeBatch(context)) === BATCH_SIZE) await purgePrintFiles(context);
}
