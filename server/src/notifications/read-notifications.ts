import { choiceField } from '@warraq/domain/fields';
import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { NotificationFacts } from '../database/tables/notifications';
import type { Tables } from '../database/tables/tables';
import { notFound } from '../http/errors';
import { toPage } from '../http/paging';
import type { Paging } from '../http/paging';
import { wordNotification } from './wording';

/** As many as a phone alerts its seller to at once. */
const MAX_UNREAD_IN_SYNC = 20;

/** Spread into a query's schema. */
export const readerFields = { language: choiceField(languages).nullable().optional() };

export interface Reader {
  shopId: string;
  /** The words' language, by default the shop's. */
  language?: Language | null;
}

interface NotificationRow extends Omit<ShopNotification, 'kind' | 'title' | 'body'> {
  seq: number;
  facts: NotificationFacts;
  language: Language;
}

function selectNotifications(
  db: Database,
  { shopId, language = null }: Reader,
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
      sql<Language>`coalesce(${language}, language)`.as('language'),
    ])
    .where('shopId', '=', shopId)
    .orderBy('notifications.seq', 'desc');
}

function toNotification({ seq, facts, language, ...row }: NotificationRow): ShopNotification {
  return { ...row, kind: facts.kind, ...wordNotification(facts, language) };
}

export async function getNotification(
  db: Database,
  reader: Reader,
  id: string,
): Promise<ShopNotification> {
  const query = selectNotifications(db, reader).where('notifications.id', '=', id);
  return toNotification(await query.executeTakeFirstOrThrow(() => notFound('notification')));
}

export async function listNotifications(
  db: Database,
  { cursor, limit, ...reader }: Reader & Paging,
): Promise<NotificationPage> {
  let query = selectNotifications(db, reader);
  if (cursor) query = query.where('notifications.seq', '<', cursor);
  const rows = await query.limit(limit + 1).execute();
  const { unreadCount } = await db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('shopId', '=', reader.shopId)
    .where(sql<boolean>`not read`)
    .executeTakeFirstOrThrow();

  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => seq);
  return { items: items.map(toNotification), nextCursor, unreadCount };
}

/** Only among the latest, so that reading those never brings an old one up as news. */
export async function listLatestUnread(
  db: Database,
  reader: Reader,
  changed: RawBuilder<boolean> | null,
): Promise<ShopNotification[]> {
  let query = selectNotifications(db, reader);
  if (changed) {
    const own = db.selectFrom('notifications').select('id').where('shopId', '=', reader.shopId);
    query = query.where('notifications.id', 'in', own.where(changed));
  }
  const latest = await query.limit(MAX_UNREAD_IN_SYNC).execute();
  return latest.filter(({ read }) => !read).map(toNotification);
}
