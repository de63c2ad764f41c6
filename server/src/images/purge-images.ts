import { thumbnailUrl } from '@warraq/domain/image-url';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { inBatches } from '../database/in-batches';
import { imageKey } from './image-paths';

/** A photo is uploaded before the edit that uses it, which may have to wait for a connection. */
const KEEP_UNUSED_DAYS = 1;
const BATCH_SIZE = 100;

const isUnused = sql<boolean>`
  not exists (select from products where "imageUrl" = images.url)
  and not exists (select from shops where id = images."shopId" and "logoUrl" = images.url)`;

/** An image is marked `mayBeUnused` when it is new, and by a trigger when a product or logo lets it go. */
async function claimMarked(trx: Database, now: Date, shopId?: string): Promise<string[]> {
  let marked = trx
    .selectFrom('images')
    .select('url')
    .where(
      sql<boolean>`"mayBeUnused" and (
        "createdAt" <= ${subDays(now, KEEP_UNUSED_DAYS)}
        or "shopId" in (select id from shops where "deletedAt" is not null)
      )`,
    );
  if (shopId) marked = marked.where('shopId', '=', shopId);
  const claimed = await marked.limit(BATCH_SIZE).forUpdate().skipLocked().execute();
  return claimed.map(({ url }) => url);
}

/** The rows go only once their files have, so a failure leaves them for the next run. */
function purgeBatch({ db, files, now }: Context, shopId?: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const claimed = await claimMarked(trx, now(), shopId);
    const isClaimed = sql<boolean>`url = any(${claimed})`;
    const deleted = await trx
      .deleteFrom('images')
      .where(isClaimed)
      .where(isUnused)
      .returning('url')
      .execute();
    await trx.updateTable('images').set({ mayBeUnused: false }).where(isClaimed).execute();

    const urls = deleted.flatMap(({ url }) => [url, thumbnailUrl(url)]);
    await Promise.all(urls.map((url) => files.remove(imageKey(url))));
    return claimed.length;
  });
}

/** Removes the images that no product or logo uses: every shop's, or just one shop's. */
export function purgeImages(context: Context, shopId?: string): Promise<void> {
  return inBatches(BATCH_SIZE, () => purgeBatch(context, shopId));
}
