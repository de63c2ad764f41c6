import type { ReactNode } from 'react';

import { PrivacyPromises } from '../../../components/profile/PrivacyPromises';
import { PrivacyTopics } from '../../../components/profile/PrivacyTopics';
import { Screen } from '../../../components/ui/Screen';
import { useLocale } from '../../../i18n/useLocale';

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('profile.privacy.title')} subtitle={t('profile.privacy.subtitle')}>
      <PrivacyPromises />
      <PrivacyTopics />
    </Screen>
  );
}
