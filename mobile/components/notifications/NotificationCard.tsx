import type { ShopNotification } from '@warraq/domain/notification';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { notificationPath } from '../../services/alerts/notification-path';
import { stateLooks } from '../deliveries/delivery-state';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { kindLooks } from './kind-looks';

export function NotificationCard({ notification }: { notification: ShopNotification }): ReactNode {
  const { kind, deliveryStatus, title, body, read, createdAt } = notification;
  const { t, format } = useLocale();
  const time = format.time(createdAt);

  return (
    <Card
      flush
      onPress={() => router.navigate(notificationPath(notification))}
      spokenLabel={[...(read ? [] : [t('notifications.unread')]), title, body, time].join(', ')}
    >
      <View className={`flex-row gap-3 p-3.5 ${read ? 'bg-card' : 'bg-accent/5'}`}>
        <IconTile round {...(deliveryStatus ? stateLooks[deliveryStatus] : kindLooks[kind])} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text
              variant="strong"
              weight={read ? 'semibold' : 'bold'}
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            <View className="flex-row items-center gap-1.5 pt-0.5">
              <Text variant="caption" color="soft">
                {time}
              </Text>
              {!read && <View className="h-2 w-2 rounded-full bg-action" />}
            </View>
          </View>
          <Text variant="detail" color="soft" numberOfLines={2}>
            {body.replace(/\s+/g, ' ')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
