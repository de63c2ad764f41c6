import { formatAmount } from '@warraq/domain/amount';
import type { Language } from '@warraq/domain/language';
import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import { ar as arabicPluralForm } from 'make-plural';

import { arabic } from './arabic';
import { english } from './english';
import type { KeyOf } from './translation';

export type MessageKey = KeyOf<typeof english>;

/** `values` fill the %{placeholders}. `count` picks the plural form, and shows as %{formattedCount}. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ ar: arabic, en: english });
i18n.pluralization.register('ar', pluralizerFrom({ pluralizer: arabicPluralForm }));

export function translatorFor(locale: Language): Translate {
  return (key, values) =>
    i18n.t(key, { ...values, formattedCount: formatAmount(Number(values?.count ?? 0)), locale });
}
