import type { Language } from '@warraq/domain/language';

import { explainFailure } from './explain-failure';
import { formattersFor } from './formatters';
import type { Formatters } from './formatters';
import { translatorFor } from './translate';
import type { Translate } from './translate';

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: Translate;
  format: Formatters;
  /** The sentence to show for a failed request. */
  explain: (error: unknown) => string;
}

function localeFor(language: Language, direction: Locale['direction']): Locale {
  const t = translatorFor(language);
  const format = formattersFor(language);
  return { language, direction, t, format, explain: (error) => explainFailure(error, t, format) };
}

export const locales: Record<Language, Locale> = {
  ar: localeFor('ar', 'rtl'),
  en: localeFor('en', 'ltr'),
};
