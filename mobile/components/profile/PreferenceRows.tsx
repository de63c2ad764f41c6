import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useToast } from '../../contexts/toast';
import { useEdits } from '../../hooks/useEdits';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Toggle } from '../ui/Toggle';
import { ChoiceSetting } from './ChoiceSetting';

export function PreferenceRows(): ReactNode {
  const { t } = useLocale();
  const { device } = useServices();
  const preferences = usePreferences();
  const shop = useShop();
  const { queueShopChanges } = useEdits();
  const toast = useToast();

  /** Only this choice changes the shop's language, which its SMS follow. */
  function chooseLanguage(language: Language): void {
    preferences.setLanguage(language);
    if (language !== shop.language) queueShopChanges({ language });
  }

  function testSound(): void {
    device.alarm.chime();
    toast(t('profile.sound.advice'), 'info');
  }

  return (
    <RowGroup>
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
      <SettingsRow
        icon="phone-portrait-outline"
        title={t('profile.keepAwake.title')}
        subtitle={t('profile.keepAwake.detail')}
        trailing={
          <Toggle
            label={t('profile.keepAwake.title')}
            value={preferences.keepAwake}
            onChange={preferences.setKeepAwake}
          />
        }
      />
      <SettingsRow
        icon="volume-high-outline"
        title={t('profile.sound.title')}
        subtitle={t('profile.sound.detail')}
        trailing={<Icon name="play-circle" size={30} color="action" />}
        onPress={testSound}
      />
    </RowGroup>
  );
}
