// An edit that the server took is never sent again, but stays on screen until the cache has it.
import type { InfiniteData, Query, QueryFilters } from '@tanstack/react-query';
import type { NotificationPage } from '@warraq/domain/notification';
import type { Change } from '@warraq/domain/sync';

import type { Unsubscribe } from '../../device/device';
import type { NotificationEdit } from '../../stores/edit';
import { waitingEdits } from '../../stores/edit-queue';
import type { EditQueue, QueueEntry } from '../../stores/edit-queue';
import { refresh } from '../cache/query-client';
import { countsQuery } from '../cache/shop-queries';
import type { Counts } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';
import { applyReadsToCount, applyReadsToPages } from './optimistic-reads';

/** While this many product edits wait, the products are not fetched after each one. */
const BACKLOG = 4;

function takenEntries(queue: EditQueue, { queryKey }: Pick<Query, 'queryKey'>): QueueEntry[] {
  return queue
    .getState()
    .entries.filter(({ taken, edit }) => taken && edit.resource === queryKey[0]);
}

/** If this fetch fails, the next sync makes it again. */
export function fetchTakenEdits({ queryClient, queue }: Dependencies): void {
  void refresh(queryClient, { predicate: (query) => takenEntries(queue, query).length > 0 });
}

/** Only a fetch that began after an edit was taken is sure to hold its result. */
export function dropTakenEditsOnceFetched({ queryClient, queue }: Dependencies): Unsubscribe {
  const takenBeforeFetch = new WeakMap<object, Set<QueueEntry>>();

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch') takenBeforeFetch.set(query, new Set(takenEntries(queue, query)));
    const fetched = takenBeforeFetch.get(query);
    if (fetched && action.type === 'success' && !action.manual) {
      queue.getState().removeWhere((entry) => fetched.has(entry));
    }
  });
}

/** Notifications are fetched only while they are in view, so a taken read goes straight in the cache. */
export function cacheTakenRead({ queryClient }: Dependencies, read: NotificationEdit): void {
  const lists: QueryFilters = {
    queryKey: ['notifications'],
    predicate: ({ meta }) => meta?.saved === 'firstPages',
  };
  queryClient.setQueriesData<InfiniteData<NotificationPage>>(
    lists,
    (list) => list && applyReadsToPages(list, [read]),
  );
  // Writing made the lists look fresh, though they may lack newer notifications.
  void queryClient.invalidateQueries({ ...lists, refetchType: 'none' });
  queryClient.setQueryData<Counts>(
    countsQuery.queryKey,
    (counts) =>
      counts && {
        ...counts,
        unreadNotifications: applyReadsToCount(counts.unreadNotifications, [read]),
      },
  );
}

/** Each edit of a backlog comes back as a live message, and one later sync serves them all. */
export function isEchoOfBacklog({ queue, session }: Dependencies, changes: Change[]): boolean {
  const waiting = waitingEdits(queue.getState(), session.getState().account?.shop.id);
  const backlog = waiting.filter(
    ({ resource, action }) => resource === 'products' && action !== 'photo',
  );
  const namesOnlyProducts = changes.length === 1 && changes[0]?.kind === 'products';
  return namesOnlyProducts && backlog.length >= BACKLOG;
}
