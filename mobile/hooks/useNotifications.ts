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
import { byCursor, itemsIn } from './records';
import { useCounts } from './useCounts';
import { useLanguage } from './usePreferences';

type NotificationPages = InfiniteData<NotificationPage>;

export function useNotifications(): UseInfiniteQueryResult<NotificationPages> {
  const { http } = useServices();
  const language = useLanguage();
  return useInfiniteQuery({
    queryKey: ['notifications', language],
    queryFn: ({ pageParam: cursor }) => fetchNotifications(http, { language, cursor }),
    ...byCursor,
    meta: { changedBy: ['notifications'], saved: 'firstPages' },
    // The tab stays mounted, and every order would fetch again each page that was scrolled to.
    subscribed: useIsFocused(),
  });
}

function useMarkReadOnline(): UseMutationResult<void, Error, string> {
  const { http, syncNow } = useServices();
  return useMutation({
    mutationFn: (id: string) => markNotificationRead(http, id),
    onSuccess: syncNow,
  });
}

/** Showing an order or a delivery makes its notifications read, and again at each new `step`. */
export function useMarkReadAbout(refId: string, step?: unknown): void {
  const { http, syncNow } = useServices();
  const { unreadNotifications } = useCounts();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: () => markNotificationsReadAbout(http, refId),
    onSuccess: syncNow,
  });

  const markRead = useEffectEvent(() => {
    if (unreadNotifications > 0) mutate();
  });
  useEffect(() => {
    if (isFocused) markRead();
  }, [isFocused, refId, step]);
}

export function useMarkAllReadOnline(): UseMutationResult<void, Error, void> {
  const { http, syncNow } = useServices();
  return useMutation({ mutationFn: () => markAllNotificationsRead(http), onSuccess: syncNow });
}

/** A note that is on screen, which makes it read. One that the list holds opens offline too. */
export function useOpenedNote(id: string): UseQueryResult<ShopNotification> {
  const { http, queryClient } = useServices();
  const { mutate: markRead } = useMarkReadOnline();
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
  useEffect(() => {
    if (isUnread) markRead(id);
  }, [id, isUnread, markRead]);

  return query;
}
