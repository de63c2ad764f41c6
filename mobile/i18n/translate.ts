import { formatAmount } from '@warraq/domain/amount';
import type { Language } from '@warraq/domain/language';
import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import { ar as arabicPluralForm } from 'make-plural';

import { arabic } from './arabic';
import { english } from './english';
import type { KeyOf } from './translation';

export type MessageKey = KeyOf<typeof english>;

/** `values` fill the message's %{placeholders}, and `count` also picks its plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ ar: arabic, en: english });
i18n.pluralization.register('ar', pluralizerFrom({ pluralizer: arabicPluralForm }));

// A count gets its thousands separator, like every other figure: "5,000 products".
const { interpolate } = i18n;
i18n.interpolate = (instance, message, values) =>
  interpolate(instance, message.replace('%{count}', formatAmount(values.count ?? 0)), values);

export function translatorFor(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
