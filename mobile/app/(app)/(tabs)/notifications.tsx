import type { ReactNode } from 'react';

import { DayHeading } from '../../../components/notifications/DayHeading';
import { groupByDay } from '../../../components/notifications/group-by-day';
import { MarkAllReadButton } from '../../../components/notifications/MarkAllReadButton';
import { NotificationCard } from '../../../components/notifications/NotificationCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PagedList } from '../../../components/ui/PagedList';
import { TabScreen } from '../../../components/ui/TabScreen';
import { useNotifications, useUnreadCount } from '../../../hooks/useNotifications';
import { useLocale } from '../../../i18n/useLocale';

export default function NotificationsScreen(): ReactNode {
  const { t } = useLocale();
  const unread = useUnreadCount();
  const query = useNotifications();

  return (
    <TabScreen
      title={t('notifications.title')}
      subtitle={query.data && t('notifications.unreadCount', { count: unread })}
      action={unread > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        items={query.data && groupByDay(query.data.pages.flatMap(({ items }) => items))}
        getItemType={(row) => ('day' in row ? 'day' : 'notification')}
        renderItem={(row) =>
          'day' in row ? <DayHeading day={row.day} /> : <NotificationCard notification={row} />
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </TabScreen>
  );
}
