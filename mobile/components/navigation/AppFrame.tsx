import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { LocaleProvider, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppearance } from '../../hooks/usePreferences';
import { useLocale } from '../../i18n/useLocale';
import { fontFiles } from '../../theme/fonts';
import { navigatorTheme } from '../../theme/navigator-theme';
import { useTheme } from '../../theme/useTheme';
import { ThemeRoot } from '../ui/ThemeRoot';
import { ToastProvider } from '../ui/ToastProvider';

/** What every screen needs around it. The router itself provides the safe area. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { direction } = useLocale();
  const { scheme } = useTheme();
  const appearance = useAppearance();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // Without its fonts the app still works, in the system's.
  const ready = fontsLoaded || fontError !== null;

  // The system's own pickers, maps and keyboards follow this.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

  if (!ready) return null;
  const barIcons = scheme === 'dark' ? 'light' : 'dark';
  return (
    <KeyboardProvider>
      <LocaleProvider direction={direction}>
        <ThemeProvider value={navigatorTheme(scheme)}>
          <StatusBar style={barIcons} />
          <NavigationBar style={barIcons} />
          <ThemeRoot>
            <ToastProvider>{children}</ToastProvider>
          </ThemeRoot>
        </ThemeProvider>
      </LocaleProvider>
    </KeyboardProvider>
  );
}
