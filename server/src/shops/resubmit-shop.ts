import type { Shop } from '@warraq/domain/shop';

import type { Context } from '../context';
import { conflict } from '../http/errors';
import { getShop } from './get-shop';

export async function resubmitShop({ db, live, now }: Context, shopId: string): Promise<Shop> {
  await db
    .updateTable('shops')
    .set({ status: 'pending', rejectReason: null })
    .where('id', '=', shopId)
    .where('status', '=', 'rejected')
    .execute();
  const shop = await getShop(db, shopId, now());
  if (shop.status !== 'pending')
    throw conflict('not_rejected', 'Only a rejected shop can be resubmitted.', shop);
  live.tell(shopId, [{ kind: 'shop' }]);
  return shop;
}
