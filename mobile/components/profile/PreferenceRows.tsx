import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useEdits } from '../../hooks/useEdits';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { ChoiceSetting } from './ChoiceSetting';

export function PreferenceRows(): ReactNode {
  const { t } = useLocale();
  const preferences = usePreferences();
  const shop = useShop();
  const { queueShopChanges } = useEdits();

  /** Only this choice changes the shop's language, which its SMS follow. */
  function chooseLanguage(language: Language): void {
    preferences.setLanguage(language);
    if (language !== shop.language) queueShopChanges({ language });
  }

  return (
    <RowGroup>
      <SettingsRow
        icon="notifications-outline"
        title={t('alerts.title')}
        subtitle={t('profile.alertDetails')}
        onPress={() => router.navigate('/settings/alerts')}
      />
      <ChoiceSetting
        icon="language-outline"
        title={t('common.language')}
        note={t('profile.languageNote')}
        options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={preferences.language}
        onChange={chooseLanguage}
      />
      <ChoiceSetting
        icon="moon-outline"
        title={t('profile.appearance.title')}
        note={t('profile.appearance.note')}
        options={[
          {
            value: 'system',
            icon: 'phone-portrait-outline',
            label: t('profile.appearance.system'),
          },
          { value: 'light', icon: 'sunny-outline', label: t('profile.appearance.light') },
          { value: 'dark', icon: 'moon-outline', label: t('profile.appearance.dark') },
        ]}
        value={preferences.appearance}
        onChange={preferences.setAppearance}
      />
    </RowGroup>
  );
}
