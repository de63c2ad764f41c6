import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SignOutDialog } from './SignOutDialog';

export function AccountRows(): ReactNode {
  const { t } = useLocale();
  const [signingOut, setSigningOut] = useState(false);

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="log-out-outline"
          title={t('profile.signOut.action')}
          onPress={() => setSigningOut(true)}
        />
        <SettingsRow
          icon="trash-outline"
          tone="red"
          title={t('profile.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
      {signingOut && <SignOutDialog onCancel={() => setSigningOut(false)} />}
    </>
  );
}
