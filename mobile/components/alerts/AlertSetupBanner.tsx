import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAlertPermission } from '../../hooks/useAlerts';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

/** The next thing that a shop which can get orders must do or know in order to hear them. */
export function AlertSetupBanner(): ReactNode {
  const { t } = useLocale();
  const { status } = useShop();
  const { alertsNoticeSeen, markAlertsNoticeSeen } = usePreferences();
  const { permission, ask } = useAlertPermission();
  if (status !== 'approved' || !permission) return null;

  function openOrderAlerts(): void {
    markAlertsNoticeSeen();
    router.navigate('/settings/alerts');
  }

  if (!alertsNoticeSeen) {
    return (
      <Banner
        tone="blue"
        icon="volume-high"
        title={t('alerts.notice.title')}
        message={t('alerts.notice.message')}
        action={{ label: t('alerts.notice.action'), onPress: openOrderAlerts }}
        onDismiss={markAlertsNoticeSeen}
      />
    );
  }
  if (permission === 'granted') return null;
  return permission === 'askable' ? (
    <Banner
      tone="blue"
      icon="notifications"
      title={t('alerts.ask.title')}
      message={t('alerts.ask.message')}
      action={{ label: t('alerts.ask.action'), onPress: ask }}
    />
  ) : (
    <Banner
      tone="amber"
      icon="notifications-off"
      title={t('alerts.denied.title')}
      message={t('alerts.denied.message')}
      action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
