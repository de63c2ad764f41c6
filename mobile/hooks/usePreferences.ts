import type { Language } from '@warraq/domain/language';
import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import type { Appearance, Preferences } from '../stores/preferences';

interface PreferenceActions {
  setLanguage: (language: Language) => void;
  setAppearance: (appearance: Appearance) => void;
  setKeepAwake: (keepAwake: boolean) => void;
  setRingsOutsideApp: (ringsOutsideApp: boolean) => void;
  setMenuByGrade: (menuByGrade: boolean) => void;
  markAlertsNoticeSeen: () => void;
}

export function usePreferences(): Preferences & PreferenceActions {
  const { preferences } = useServices();
  const current = useStore(preferences);
  return {
    ...current,
    setLanguage: (language) => preferences.setState({ language }),
    setAppearance: (appearance) => preferences.setState({ appearance }),
    setKeepAwake: (keepAwake) => preferences.setState({ keepAwake }),
    setRingsOutsideApp: (ringsOutsideApp) => preferences.setState({ ringsOutsideApp }),
    setMenuByGrade: (menuByGrade) => preferences.setState({ menuByGrade }),
    markAlertsNoticeSeen: () => preferences.setState({ alertsNoticeSeen: true }),
  };
}

export function useAppearance(): Appearance {
  return useStore(useServices().preferences, ({ appearance }) => appearance);
}

export function useLanguage(): Language {
  return useStore(useServices().preferences, ({ language }) => language);
}
