import type { Language } from '@warraq/domain/language';
import { getLocales } from 'expo-localization';

/** English on an English phone, otherwise Arabic. */
export function phoneLanguage(): Language {
  return getLocales()[0].languageCode === 'en' ? 'en' : 'ar';
}
