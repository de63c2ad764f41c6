import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocale } from '../../i18n/useLocale';

/** Screens draw their own headers, and slide in from the end of the line. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { direction } = useLocale();
  const reducedMotion = useReducedMotion();
  // iOS mirrors its own transition, and tones it down, by itself.
  if (Platform.OS === 'ios') return { headerShown: false };
  const slide = direction === 'rtl' ? 'ios_from_left' : 'ios_from_right';
  return { headerShown: false, animation: reducedMotion ? 'none' : slide };
}
