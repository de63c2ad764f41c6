import type { InfiniteData } from '@tanstack/react-query';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';

import type { Edit, NotificationEdit } from '../../stores/edit';

function readsAmong(edits: Edit[]): NotificationEdit[] {
  return edits.filter((edit) => edit.resource === 'notifications');
}

/** A list that lacks `upTo` was fetched before it came, so all of that list is older. */
export function coveredBy(
  { id, refId, upTo }: NotificationEdit['which'],
  newestFirst: ShopNotification[],
): ShopNotification[] {
  const start = Math.max(
    0,
    newestFirst.findIndex((listed) => listed.id === upTo),
  );
  return newestFirst
    .slice(start)
    .filter((listed) => (!id || listed.id === id) && (!refId || listed.refId === refId));
}

export function applyReadsToPages<List extends InfiniteData<NotificationPage>>(
  list: List,
  edits: Edit[],
): List {
  const all = list.pages.flatMap(({ items }) => items);
  const read = new Set(readsAmong(edits).flatMap(({ which }) => coveredBy(which, all)));
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (read.has(item) ? { ...item, read: true } : item)),
  }));
  return { ...list, pages };
}

export function applyReadsToCount(unread: number, edits: Edit[]): number {
  return readsAmong(edits).reduce((left, read) => Math.max(0, left - read.unread), unread);
}
