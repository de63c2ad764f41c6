import type { Delivery } from '@warraq/domain/delivery';

import type { Context } from '../context';
import { lockShop } from '../shops/get-shop';
import { deliveryBookedBy } from './read-deliveries';

/**
 * Settles a Confirm that got no answer, without booking anything: either it made this delivery,
 * or the quote is now gone and it never will.
 */
export function withdrawQuote(
  { db, now }: Context,
  shopId: string,
  quoteId: string,
): Promise<{ delivery: Delivery | null }> {
  return db.transaction().execute(async (trx) => {
    await lockShop(trx, shopId, now());
    await trx.deleteFrom('quotes').where('id', '=', quoteId).where('shopId', '=', shopId).execute();
    return { delivery: (await deliveryBookedBy(trx, shopId, quoteId)) ?? null };
  });
}
