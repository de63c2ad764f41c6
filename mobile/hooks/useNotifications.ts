import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationPage, ShopNotification } from '@warraq/domain/notification';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/services';
import {
  fetchNotification,
  fetchNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  markNotificationsReadAbout,
} from '../services/api/notifications';
import { queryKeys } from '../services/query-keys';
import { useCounts } from './useCounts';

type NotificationPages = InfiniteData<NotificationPage>;

export function useNotifications(): UseInfiniteQueryResult<NotificationPages> {
  const { http } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.notificationList,
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchNotifications(http, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // The tab stays mounted, and every order would fetch again each page that was scrolled to.
    subscribed: useIsFocused(),
  });
}

export function useMarkReadOnline(): UseMutationResult<void, Error, string> {
  const { http } = useServices();
  return useMutation({ mutationFn: (id: string) => markNotificationRead(http, id) });
}

/** Showing an order or a delivery makes its notifications read, and again at each new `step`. */
export function useMarkReadAbout(refId: string, step?: number): void {
  const { http } = useServices();
  const { unreadNotifications } = useCounts();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({ mutationFn: () => markNotificationsReadAbout(http, refId) });

  // A rise in the count marks nothing: a cancellation that is read at once would never sound.
  const markRead = useEffectEvent(() => {
    if (unreadNotifications > 0) mutate();
  });
  useEffect(() => {
    if (isFocused) markRead();
  }, [isFocused, refId, step]);
}

export function useMarkAllReadOnline(): UseMutationResult<void, Error, void> {
  const { http } = useServices();
  return useMutation({ mutationFn: () => markAllNotificationsRead(http) });
}

/** A note that is on screen, which makes it read. One that the list holds opens offline too. */
export function useOpenedNote(id: string): UseQueryResult<ShopNotification> {
  const { http, queryClient } = useServices();
  const { mutate: markRead } = useMarkReadOnline();
  const query = useQuery({
    queryKey: queryKeys.notification(id),
    queryFn: () => fetchNotification(http, id),
    initialData: () =>
      queryClient
        .getQueryData<NotificationPages>(queryKeys.notificationList)
        ?.pages.flatMap(({ items }) => items)
        .find((listed) => listed.id === id),
  });

  const isUnread = query.data?.read === false;
  useEffect(() => {
    if (isUnread) markRead(id);
  }, [id, isUnread, markRead]);

  return query;
}
