import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLocale } from '../../i18n/useLocale';
import { channelsOf, palettes } from '../../theme/tokens';
import type { Palette } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

function variablesOf(palette: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [`--${name}`, channelsOf(color).join(' ')]),
    ),
  );
}

const colorVariables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

/** Gives the app its colours, direction and gestures. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const { direction } = useLocale();
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <View className="flex-1" style={colorVariables[scheme]}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}
