import { DefaultTheme } from 'expo-router';
import type { Theme } from 'expo-router';

import { palettes } from './tokens';
import type { Scheme } from './tokens';

/** Paints what lies under the screens, which would flash white between two dark ones. */
export function navigatorTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.badge,
    },
  };
}
