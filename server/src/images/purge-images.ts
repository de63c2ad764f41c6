import { thumbnailUrl } from '@warraq/domain/image-url';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import { imageKey } from './image-paths';

/** A photo is uploaded before the edit that uses it, which may have to wait for a connection. */
const KEEP_UNUSED_DAYS = 1;
const BATCH_SIZE = 100;

function isDue(now: Date): RawBuilder<boolean> {
  return sql`
    not exists (select from products where "imageUrl" = images.url)
    and exists (
      select from shops
      where shops.id = images."shopId"
        and shops."logoUrl" is distinct from images.url
        and (images."createdAt" <= ${subDays(now, KEEP_UNUSED_DAYS)} or shops."deletedAt" is not null)
    )`;
}

/** The rows go only once their files have, so a failure leaves them for the next run. */
function purgeBatch({ db, files, now }: Context, shopId?: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    let due = trx.selectFrom('images').select('url').where(isDue(now()));
    if (shopId) due = due.where('shopId', '=', shopId);
    const claimed = await due.limit(BATCH_SIZE).forUpdate().skipLocked().execute();
    if (claimed.length === 0) return 0;

    // Asked again under the lock, since a product may have taken the photo just before it.
    const deleted = await trx
      .deleteFrom('images')
      .where(
        'url',
        'in',
        claimed.map(({ url }) => url),
      )
      .where(isDue(now()))
      .returning('url')
      .execute();
    const urls = deleted.flatMap(({ url }) => [url, thumbnailUrl(url)]);
    await Promise.all(urls.map((url) => files.remove(imageKey(url))));
    return claimed.length;
  });
}

/** Removes the images that no product or logo uses: every shop's, or just one shop's. */
export async function purgeImages(context: Context, shopId?: string): Promise<void> {
  if ((await purgeBatch(context, shopId)) === BATCH_SIZE) await purgeImages(context, shopId);
}
