import { idField, recordOf, textField } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { InferType } from 'yup';

import type { Context } from '../context';
import type { NotificationFacts } from '../database/tables/notifications';
import { notFound } from '../http/errors';

export const noteSchema = recordOf({
  title: textField('name'),
  body: textField('description'),
  shopId: idField.optional(),
});

/** The back office writes to one shop, or without `shopId` to every shop. */
export async function sendNote(
  { db, live, now }: Context,
  { title, body, shopId }: InferType<typeof noteSchema>,
): Promise<{ shops: number }> {
  const facts: NotificationFacts = { kind: 'admin_note', title, body };
  let recipients = db
    .selectFrom('shops')
    .select([
      'id',
      sql`${JSON.stringify(facts)}::jsonb`.as('facts'),
      sql`${now()}::timestamptz`.as('createdAt'),
    ])
    .where('deletedAt', 'is', null);
  if (shopId) recipients = recipients.where('id', '=', shopId);
  const inserted = await db
    .insertInto('notifications')
    .columns(['shopId', 'facts', 'createdAt'])
    .expression(recipients)
    .executeTakeFirstOrThrow();

  const shops = Number(inserted.numInsertedOrUpdatedRows);
  if (shopId && shops === 0) throw notFound('shop');
  if (shopId) live.tell(shopId, [{ kind: 'notifications' }]);
  else live.tellEveryShop([{ kind: 'notifications' }]);
  return { shops };
}
