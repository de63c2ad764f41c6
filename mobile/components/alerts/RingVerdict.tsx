import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/services';
import { useAlertPermission, useBatteryLimited } from '../../hooks/useAlerts';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { expectsOrders } from '../../services/alerts/listening';
import type { Tone } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';

const looks = {
  mustStayOpen: { tone: 'blue', icon: 'phone-portrait' },
  noPermission: { tone: 'red', icon: 'notifications-off' },
  switchedOff: { tone: 'amber', icon: 'alert-circle' },
  noOrders: { tone: 'grey', icon: 'pause-circle' },
  refused: { tone: 'red', icon: 'alert-circle' },
  batteryLimited: { tone: 'amber', icon: 'alert-circle' },
  rings: { tone: 'green', icon: 'checkmark-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

/** The first thing that stands between an order and the ring. Null until the phone has said. */
function useVerdict(): keyof typeof looks | null {
  const { device, alerts } = useServices();
  const { permission } = useAlertPermission();
  const { ringsOutsideApp } = usePreferences();
  const shop = useShop();
  const isRefused = useStore(alerts, (state) => state.isListeningRefused);
  const isBatteryLimited = useBatteryLimited();

  if (!device.listener) return 'mustStayOpen';
  if (permission === undefined || isBatteryLimited === undefined) return null;
  if (permission !== 'granted') return 'noPermission';
  if (!ringsOutsideApp) return 'switchedOff';
  if (!expectsOrders(shop)) return 'noOrders';
  if (isRefused) return 'refused';
  return isBatteryLimited ? 'batteryLimited' : 'rings';
}

/** Says whether this phone will ring. */
export function RingVerdict(): ReactNode {
  const { t } = useLocale();
  const verdict = useVerdict();
  if (!verdict) return null;
  return (
    <Banner
      {...looks[verdict]}
      title={t(`alerts.verdict.${verdict}.title`)}
      message={t(`alerts.verdict.${verdict}.message`)}
    />
  );
}
