import { useState } from 'react';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useBatteryLimited } from '../../hooks/useAlerts';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const openAppSettings = (): void => void Linking.openSettings();

/** Some makers remove this screen. */
function openBatterySettings(): void {
  Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS').catch(
    openAppSettings,
  );
}

/** The remedy is always offered, since no app can read a maker's own battery settings. */
export function BatteryRow(): ReactNode {
  const { t } = useLocale();
  const isLimited = useBatteryLimited();
  const [isExplaining, setExplaining] = useState(false);
  if (isLimited === undefined) return null;

  const heading = {
    icon: 'battery-half-outline',
    tone: isLimited ? 'amber' : 'green',
    title: t('alerts.battery.title'),
    subtitle: t(isLimited ? 'alerts.battery.limited' : 'alerts.battery.unlimited'),
  } as const;

  return (
    <>
      <SettingsRow
        {...heading}
        trailing={
          <Button
            small
            variant={isLimited ? 'tinted' : 'plain'}
            label={t('alerts.battery.change')}
            spokenLabel={t('alerts.battery.changeSpoken')}
            onPress={() => setExplaining(true)}
          />
        }
      />
      <Sheet {...heading} visible={isExplaining} onClose={() => setExplaining(false)}>
        <Text>{t('alerts.battery.systemSteps')}</Text>
        <Button label={t('alerts.battery.openSystem')} onPress={openBatterySettings} />
        <Text>{t('alerts.battery.makerSteps')}</Text>
        <Button variant="tinted" label={t('alerts.battery.openApp')} onPress={openAppSettings} />
      </Sheet>
    </>
  );
}
