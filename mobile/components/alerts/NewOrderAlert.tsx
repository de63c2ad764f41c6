import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAlarm } from '../../hooks/useAlerts';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DOUBLE_TAP_MS = 500;

export function NewOrderAlert(): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { orderIds, silence } = useAlarm();
  // A tapped strip stays as it was for a moment, so that a second tap opens no other order and
  // reaches nothing that slides into its place.
  const [countWhenTapped, setCountWhenTapped] = useState<number | null>(null);
  const release = useDebouncedCallback(() => setCountWhenTapped(null), DOUBLE_TAP_MS);
  const count = countWhenTapped ?? orderIds.length;
  const title = count > 0 ? t('alerts.newOrders', { count }) : null;
  useAnnouncement(title);
  if (title === null) return null;

  function tap(action: () => void): void {
    if (release.isPending()) return;
    setCountWhenTapped(count);
    release();
    action();
  }

  return (
    <View className="flex-row bg-hero" style={{ marginTop: -insets.top, paddingTop: insets.top }}>
      <StatusBar style="light" />
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => tap(() => router.navigate(`/order/${orderIds[0]}`))}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 py-1 ps-4 active:opacity-70"
      >
        <Icon name="notifications" color="on-hero" />
        <View className="flex-1">
          <Text variant="strong" weight="bold" color="on-hero" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="tiny" color="on-hero" maxFontSizeMultiplier={1.3}>
            {t(count > 1 ? 'alerts.tapToOpenOldest' : 'alerts.tapToOpen')}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('alerts.silence')}
        onPress={() => tap(silence)}
        className="flex-row items-center gap-1.5 pe-4 ps-3 active:opacity-70"
      >
        <Icon name="volume-mute-outline" color="on-hero" />
        <Text variant="detail" color="on-hero" maxFontSizeMultiplier={1.3}>
          {t('alerts.silence')}
        </Text>
      </Pressable>
    </View>
  );
}
