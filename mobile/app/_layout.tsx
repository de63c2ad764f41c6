import '../theme/global.css';

import { Stack } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { CrashScreen } from '../components/crash/CrashScreen';
import { useCrashOnFatalError } from '../components/crash/useCrashOnFatalError';
import { AppFrame } from '../components/navigation/AppFrame';
import { useSession } from '../hooks/useSession';

void preventAutoHideAsync();

/** A crashed screen leaves the layouts standing, so a new order still shows its alert. */
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <CrashScreen {...props} />
    </AppFrame>
  );
}

/** When the session begins or ends, the guards drop every open screen and `index` takes over. */
export default function RootLayout(): ReactNode {
  const { signedIn } = useSession();
  useCrashOnFatalError();

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
