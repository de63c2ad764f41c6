import type { Language } from '@warraq/domain/language';
import type { TextStyle } from 'react-native';

export type FontWeight = 'medium' | 'semibold' | 'bold';

/** Android needs a family for each weight. */
export const fontFamilies: Record<Language, Record<FontWeight, string>> = {
  ar: {
    medium: 'IBMPlexSansArabic_500Medium',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
  en: {
    medium: 'PlusJakartaSans_500Medium',
    semibold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_700Bold',
  },
};

/** Below 1.5, phones clip Arabic's dots and tails. */
const lineHeights: Record<Language, number> = { ar: 1.55, en: 1.35 };

const variants = {
  display: { size: 30, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  heading: { size: 18, weight: 'bold' },
  subheading: { size: 16, weight: 'bold' },
  lead: { size: 16, weight: 'medium' },
  strong: { size: 14, weight: 'semibold' },
  body: { size: 14, weight: 'medium' },
  label: { size: 13, weight: 'semibold' },
  detail: { size: 13, weight: 'medium' },
  caption: { size: 12, weight: 'medium' },
  tiny: { size: 11, weight: 'semibold' },
} satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof variants;

/** The largest of the phone's text sizes that the layouts make room for. */
export const MAX_FONT_SCALE = 2;

export function textStyle(
  language: Language,
  variant: TextVariant,
  weight?: FontWeight,
): TextStyle {
  const { size, weight: usualWeight } = variants[variant];
  return {
    fontFamily: fontFamilies[language][weight ?? usualWeight],
    fontSize: size,
    lineHeight: Math.round(size * lineHeights[language]),
  };
}
