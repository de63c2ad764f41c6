import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAlarm } from '../../hooks/useAlerts';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Floating } from './Floating';

export function NewOrderAlert(): ReactNode {
  const { t } = useLocale();
  const { orderIds, silence } = useAlarm();
  const [oldestId] = orderIds;
  if (!oldestId) return null;

  const title = t('alerts.newOrders', { count: orderIds.length });
  return (
    <Floating announcement={title}>
      <View className="flex-row items-center rounded-row border border-accent bg-hero pe-2">
        <Pressable
          role="button"
          aria-label={title}
          onPress={() => router.navigate(`/order/${oldestId}`)}
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
        >
          <View className="h-11 w-11 items-center justify-center rounded-full bg-on-hero">
            <Icon name="notifications" size={22} color="hero" />
          </View>
          <View className="flex-1">
            <Text variant="subheading" color="on-hero">
              {title}
            </Text>
            <Text variant="detail" color="on-hero">
              {t(orderIds.length > 1 ? 'alerts.tapToOpenOldest' : 'alerts.tapToOpen')}
            </Text>
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('alerts.silence')}
          onPress={silence}
          className="min-h-[52px] min-w-16 items-center justify-center rounded-tile bg-on-hero/15 px-2 active:opacity-70"
        >
          <Icon name="volume-mute" color="on-hero" />
          <Text variant="tiny" color="on-hero">
            {t('alerts.silence')}
          </Text>
        </Pressable>
      </View>
    </Floating>
  );
}
