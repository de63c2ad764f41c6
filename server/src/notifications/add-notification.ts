import type { Database } from '../database/connect';
import type { NotificationFacts } from '../database/tables/notifications';

interface NewNotification {
  shopId: string;
  refId: string | null;
  facts: NotificationFacts;
  createdAt: Date;
}

/** Call it in the transaction of the change that it reports. */
export async function addNotification(trx: Database, notification: NewNotification): Promise<void> {
  await trx
    .insertInto('notifications')
    .values({ ...notification, facts: JSON.stringify(notification.facts) })
    .execute();
}
