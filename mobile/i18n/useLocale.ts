import { useLanguage } from '../hooks/usePreferences';
import { locales } from './locales';
import type { Locale } from './locales';

export function useLocale(): Locale {
  return locales[useLanguage()];
}
