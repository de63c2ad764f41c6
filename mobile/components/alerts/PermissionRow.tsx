import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAlertPermission } from '../../hooks/useAlerts';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { SettingsRow } from '../ui/SettingsRow';

export function PermissionRow(): ReactNode {
  const { t } = useLocale();
  const { permission, ask } = useAlertPermission();
  if (!permission) return null;

  const row = { icon: 'notifications-outline', title: t('alerts.permission.title') } as const;
  if (permission === 'granted') {
    return (
      <SettingsRow
        {...row}
        tone="green"
        subtitle={t('alerts.permission.allowed')}
        trailing={<Chip tone="green" icon="checkmark" label={t('alerts.on')} />}
      />
    );
  }
  return (
    <SettingsRow
      {...row}
      tone="amber"
      subtitle={t('alerts.permission.notAllowed')}
      trailing={
        <Button
          small
          variant="tinted"
          label={t('alerts.permission.allow')}
          spokenLabel={t('alerts.ask.action')}
          onPress={permission === 'askable' ? ask : () => void Linking.openSettings()}
        />
      }
    />
  );
}
