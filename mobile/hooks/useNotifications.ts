import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import { fetchNotification, fetchNotifications } from '../services/api/notifications';
import { countsQuery } from '../services/cache/shop-queries';
import type { Counts } from '../services/cache/shop-queries';
import {
  applyReadsToCount,
  applyReadsToPages,
  coveredBy,
} from '../services/edits/optimistic-reads';
import type { Services } from '../services/start-services';
import type { Edit } from '../stores/edit';
import { waitingEdits } from '../stores/edit-queue';
import { byCursor, itemsIn } from './records';
import { useShownEdits } from './useEdits';
import { useLanguage } from './usePreferences';

type NotificationPages = InfiniteData<NotificationPage>;

export function useNotifications(): UseInfiniteQueryResult<NotificationPages> {
  const { http } = useServices();
  const language = useLanguage();
  const reads = useShownEdits('notifications');
  return useInfiniteQuery({
    queryKey: ['notifications', language],
    queryFn: ({ pageParam: cursor }) => fetchNotifications(http, { language, cursor }),
    ...byCursor,
    select: (list) => applyReadsToPages(list, reads),
    meta: { changedBy: ['notifications'], saved: 'firstPages' },
    // The tab stays mounted, and every order would fetch again each page that was scrolled to.
    subscribed: useIsFocused(),
  });
}

export function useUnreadCount(): number {
  const unread = useQuery(countsQuery).data?.unreadNotifications ?? 0;
  return applyReadsToCount(unread, useShownEdits('notifications'));
}

// Not hooks, so that an open order is not drawn again each time that the badge changes.
function unsentEdits({ queue, session }: Services): Edit[] {
  return waitingEdits(queue.getState(), session.getState().account?.shop.id);
}

function countUnread(services: Services): number {
  const counts = services.queryClient.getQueryData<Counts>(countsQuery.queryKey);
  return applyReadsToCount(counts?.unreadNotifications ?? 0, unsentEdits(services));
}

/** Marks one notification, those about an order or a delivery, or else all. It works offline too. */
export function useMarkRead(): (only?: { id: string } | { refId: string }) => void {
  const services = useServices();
  const { queryClient, alerts, edits } = services;
  const language = useLanguage();

  return (only) => {
    const unsent = unsentEdits(services);
    // By the time that this is sent there may be newer ones, which the seller has not seen.
    const which = { ...only, upTo: alerts.getState().knownNotificationIds?.[0] };
    if (unsent.some((edit) => 'which' in edit && shallow(edit.which, which))) return;

    const list = queryClient.getQueryData<NotificationPages>(['notifications', language]);
    const listed = coveredBy(which, itemsIn(list && applyReadsToPages(list, unsent)) ?? []);
    const unread = only ? listed.filter(({ read }) => !read).length : countUnread(services);
    edits.queueRead({ which, unread });
  };
}

/** Showing an order or a delivery makes its notifications read, and again at each new `step`. */
export function useMarkReadAbout(refId: string, step?: unknown): void {
  const services = useServices();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();

  const onShown = useEffectEvent(() => {
    if (countUnread(services) > 0) markRead({ refId });
  });
  useEffect(() => {
    if (isFocused) onShown();
  }, [isFocused, refId, step]);
}

/** A note that is on screen, which makes it read. One that the list holds opens offline too. */
export function useOpenedNote(id: string): UseQueryResult<ShopNotification> {
  const { http, queryClient } = useServices();
  const markRead = useMarkRead();
  const language = useLanguage();
  const query = useQuery({
    queryKey: ['notifications', language, id],
    queryFn: () => fetchNotification(http, id, language),
    meta: { changedBy: ['notifications'], saved: 'recent' },
    initialData: () =>
      itemsIn(queryClient.getQueryData<NotificationPages>(['notifications', language]))?.find(
        (listed) => listed.id === id,
      ),
  });

  const isUnread = query.data?.read === false;
  const onShownUnread = useEffectEvent(() => markRead({ id }));
  useEffect(() => {
    if (isUnread) onShownUnread();
  }, [id, isUnread]);

  return query;
}
