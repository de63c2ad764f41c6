import type { Context } from '../context';

interface Which {
  shopId: string;
  id?: string;
  refId?: string;
  /** Leaves out those that came after the notification with this id. */
  upTo?: string;
}

/** Marks one notification, those about one order or delivery, or else all of the shop's. */
export async function markNotifications(
  { db, live }: Context,
  { upTo, ...which }: Which,
  read: boolean,
): Promise<void> {
  let update = db
    .updateTable('notifications')
    .set({ read })
    .where((eb) => eb.and(which))
    .where('read', '!=', read);
  if (upTo) {
    const own = db.selectFrom('notifications').where('shopId', '=', which.shopId);
    update = update.where('seq', '<=', own.select('seq').where('id', '=', upTo));
  }
  const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) live.tell(which.shopId, [{ kind: 'notifications' }]);
}
