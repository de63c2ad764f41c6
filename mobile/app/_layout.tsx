import '../theme/global.css';

import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppFrame } from '../components/navigation/AppFrame';
import { useSession } from '../hooks/useSession';

void preventAutoHideAsync();

/** When the session begins or ends, the guards drop every open screen and `index` takes over. */
export default function RootLayout(): ReactNode {
  const { signedIn } = useSession();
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
