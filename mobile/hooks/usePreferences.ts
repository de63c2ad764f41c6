import type { Language } from '@warraq/domain/language';
import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import type { Appearance, Preferences } from '../stores/preferences';

interface PreferenceActions {
  /** Also queued for the shop, whose notifications and SMS follow it. */
  setLanguage: (language: Language) => void;
  setAppearance: (appearance: Appearance) => void;
  setKeepAwake: (keepAwake: boolean) => void;
  markAlertsNoticeSeen: () => void;
}

export function usePreferences(): Preferences & PreferenceActions {
  const { preferences, edits } = useServices();
  const current = useStore(preferences);
  return {
    ...current,
    setLanguage: (language) => {
      if (language === preferences.getState().language) return;
      preferences.setState({ language });
      edits.queueShopChanges({ language });
    },
    setAppearance: (appearance) => preferences.setState({ appearance }),
    setKeepAwake: (keepAwake) => preferences.setState({ keepAwake }),
    markAlertsNoticeSeen: () => preferences.setState({ alertsNoticeSeen: true }),
  };
}

export function useLanguage(): Language {
  return useStore(useServices().preferences, ({ language }) => language);
}
