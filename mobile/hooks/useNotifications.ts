import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import { fetchNotification, fetchNotifications } from '../services/api/notifications';
import { applyReadsToPages, coveredBy } from '../services/edits/optimistic-reads';
import { byCursor, itemsIn } from './records';
import { useCounts } from './useCounts';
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

/** Marks one notification, those about an order or a delivery, or else all. It works offline too. */
export function useMarkRead(): (only?: { id: string } | { refId: string }) => void {
  const { queryClient, alerts, edits } = useServices();
  const language = useLanguage();
  const reads = useShownEdits('notifications');
  const { unreadNotifications } = useCounts();

  return (only) => {
    // By the time that this is sent there may be newer ones, which the seller has not seen.
    const which = { ...only, upTo: alerts.getState().knownNotificationIds?.[0] };
    if (reads.some((read) => 'which' in read && shallow(read.which, which))) return;

    const list = queryClient.getQueryData<NotificationPages>(['notifications', language]);
    const listed = coveredBy(which, itemsIn(list && applyReadsToPages(list, reads)) ?? []);
    const unread = only ? listed.filter(({ read }) => !read).length : unreadNotifications;
    edits.queueRead({ which, unread });
  };
}

/** Showing an order or a delivery makes its notifications read, and again at each new `step`. */
export function useMarkReadAbout(refId: string, step?: unknown): void {
  const markRead = useMarkRead();
  const { unreadNotifications } = useCounts();
  const isFocused = useIsFocused();

  const onShown = useEffectEvent(() => {
    if (unreadNotifications > 0) markRead({ refId });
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
