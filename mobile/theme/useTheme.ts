import { useColorScheme } from 'react-native';

import { useAppearance } from '../hooks/usePreferences';
import { palettes } from './tokens';
import type { Palette, Scheme } from './tokens';

/** The appearance that the seller picked, or else the phone's. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
  const appearance = useAppearance();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? phoneScheme : appearance;
  return { scheme, colors: palettes[scheme] };
}
