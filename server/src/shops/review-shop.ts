import { choiceField, recordOf, textField } from '@warraq/domain/fields';
import type { Shop } from '@warraq/domain/shop';
import type { InferType } from 'yup';

import type { Context } from '../context';
import { addNotification } from '../notifications/add-notification';
import { lockShop } from './get-shop';

export const reviewSchema = recordOf({
  status: choiceField(['approved', 'rejected', 'suspended'] as const),
  reason: textField('note')
    .nullable()
    .optional()
    .when('status', { is: 'approved', otherwise: (reason) => reason.required('required') }),
});

export async function reviewShop(
  { db, live, now }: Context,
  shopId: string,
  review: InferType<typeof reviewSchema>,
): Promise<Shop> {
  const { status } = review;
  const reason = status === 'approved' ? null : (review.reason ?? null);
  const reviewed = await db.transaction().execute(async (trx) => {
    const shop = await lockShop(trx, shopId, now());
    if (shop.status === status && shop.rejectReason === reason) return shop;
    await trx
      .updateTable('shops')
      .set({ status, rejectReason: reason })
      .where('id', '=', shopId)
      .execute();
    await addNotification(trx, {
      shopId,
      refId: null,
      createdAt: now(),
      facts: { kind: 'approval', status, reason },
    });
    return { ...shop, status, rejectReason: reason };
  });
  live.tell(shopId, [{ kind: 'shop' }, { kind: 'notifications' }]);
  return reviewed;
}
