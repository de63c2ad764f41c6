import type { Context } from '../context';

/** Marks one notification, those about one order or delivery, or else all of the shop's. */
export async function markNotifications(
  { db, live }: Context,
  which: { shopId: string; id?: string; refId?: string },
  read: boolean,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read })
    .where((eb) => eb.and(which))
    .where('read', '!=', read)
    .execute();
  live.tell(which.shopId, [{ kind: 'notifications' }]);
}
