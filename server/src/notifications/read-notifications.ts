import type { Language } from '@warraq/domain/language';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { NotificationFacts } from '../database/tables/notifications';
import type { Tables } from '../database/tables/tables';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';
import { wordNotification } from './wording';

interface NotificationRow extends Omit<ShopNotification, 'kind' | 'title' | 'body'> {
  seq: number;
  facts: NotificationFacts;
  language: Language;
}

function selectNotifications(
  db: Database,
  shopId: string,
): SelectQueryBuilder<Tables, 'notifications' | 'shops', NotificationRow> {
  return db
    .selectFrom('notifications')
    .innerJoin('shops', 'shops.id', 'notifications.shopId')
    .select([
      'notifications.id',
      'notifications.seq',
      'shopId',
      'refId',
      'facts',
      'read',
      'notifications.createdAt',
      'language',
    ])
    .where('shopId', '=', shopId);
}

function toNotification({ seq, facts, language, ...row }: NotificationRow): ShopNotification {
  return { ...row, kind: facts.kind, ...wordNotification(facts, language) };
}

export async function getNotification(
  db: Database,
  { id, shopId }: OwnId,
): Promise<ShopNotification> {
  const query = selectNotifications(db, shopId).where('notifications.id', '=', id);
  return toNotification(await query.executeTakeFirstOrThrow(() => notFound('notification')));
}

export async function listNotifications(
  db: Database,
  shopId: string,
  { cursor, limit }: Paging,
): Promise<NotificationPage> {
  let query = selectNotifications(db, shopId);
  if (cursor) query = query.where('notifications.seq', '<', cursor);
  const rows = await query
    .orderBy('notifications.seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { unreadCount } = await db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('shopId', '=', shopId)
    .where(sql<boolean>`not read`)
    .executeTakeFirstOrThrow();
  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => seq);
  return { items: items.map(toNotification), nextCursor, unreadCount };
}
