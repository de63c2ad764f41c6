import type { ReactNode } from 'react';

import { BatteryRow } from '../../../components/alerts/BatteryRow';
import { PermissionRow } from '../../../components/alerts/PermissionRow';
import { RingVerdict } from '../../../components/alerts/RingVerdict';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Toggle } from '../../../components/ui/Toggle';
import { useServices } from '../../../contexts/services';
import { useToast } from '../../../contexts/toast';
import { usePreferences } from '../../../hooks/usePreferences';
import { useLocale } from '../../../i18n/useLocale';

export default function OrderAlertsScreen(): ReactNode {
  const { t } = useLocale();
  const { alarm, listener } = useServices().device;
  const preferences = usePreferences();
  const toast = useToast();

  function testRing(): void {
    alarm.chime({ title: t('alerts.title'), body: t('alerts.test.message') });
    toast(t('alerts.test.advice'), 'info');
  }

  return (
    <Screen
      title={t('alerts.title')}
      subtitle={t('alerts.subtitle')}
      footer={<Button icon="volume-high" label={t('alerts.test.action')} onPress={testRing} />}
    >
      <RingVerdict />
      <RowGroup>
        <PermissionRow />
        {listener && (
          <SettingsRow
            icon="radio-outline"
            tone="blue"
            title={t('alerts.outside.title')}
            subtitle={t('alerts.outside.detail')}
            trailing={
              <Toggle
                label={t('alerts.outside.title')}
                value={preferences.ringsOutsideApp}
                onChange={preferences.setRingsOutsideApp}
              />
            }
          />
        )}
        {listener && <BatteryRow />}
        <SettingsRow
          icon="phone-portrait-outline"
          title={t('alerts.keepAwake.title')}
          subtitle={t('alerts.keepAwake.detail')}
          trailing={
            <Toggle
              label={t('alerts.keepAwake.title')}
              value={preferences.keepAwake}
              onChange={preferences.setKeepAwake}
            />
          }
        />
        <SettingsRow
          icon="chatbox-outline"
          tone="violet"
          title={t('alerts.sms.title')}
          subtitle={t('alerts.sms.detail')}
          trailing={<Chip tone="green" icon="checkmark" label={t('alerts.on')} />}
        />
      </RowGroup>
    </Screen>
  );
}
