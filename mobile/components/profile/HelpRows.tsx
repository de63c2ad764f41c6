import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useCall } from '../../hooks/ui/useCall';
import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function HelpRows(): ReactNode {
  const { t, format } = useLocale();
  const { supportPhone } = useServices().settings;
  const call = useCall();

  return (
    <RowGroup>
      <SettingsRow
        icon="headset-outline"
        title={t('notices.callSupport')}
        subtitle={format.phone(supportPhone)}
        onPress={() => call(supportPhone)}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        title={t('profile.privacy.title')}
        subtitle={t('profile.privacy.subtitle')}
        onPress={() => router.navigate('/settings/privacy')}
      />
    </RowGroup>
  );
}
