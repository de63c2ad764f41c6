import { afterEach, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AppFrame } from '@warraq/mobile/components/navigation/AppFrame';
import { OverlayHost } from '@warraq/mobile/components/ui/OverlayHost';
import { Slot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { openApp } from './open-app';
import type { AppOptions } from './open-app';

interface ScreenOptions extends Omit<AppOptions, 'at'> {
  /** What the screen would get from its address, such as `{ id }`. */
  params?: Record<string, string>;
}

const routesModule = jest.requireMock<{ routes: unknown }>('../../mobile/routes');
const appRoutes = routesModule.routes;

afterEach(() => {
  routesModule.routes = appRoutes;
});

function Frame() {
  return (
    <AppFrame>
      <OverlayHost>
        <Slot />
      </OverlayHost>
    </AppFrame>
  );
}

function Destination() {
  return <Text testID="destination">{usePathname()}</Text>;
}

/**
 * Like `openApp`, but with one screen or component in place of all the app's routes. It gets the
 * services, the theme, toasts and overlays. No stack, tab bar or floating alert is loaded.
 */
export async function showScreen(content: ReactNode, { params, ...options }: ScreenOptions = {}) {
  routesModule.routes = getMockContext({
    _layout: Frame,
    shown: () => content,
    index: Destination,
    '[...elsewhere]': Destination,
  });
  const at = `/shown?${new URLSearchParams(params)}`;
  const phone = await openApp({ ...options, at });
  return { ...phone, restart: () => phone.restart(at) };
}

/** Waits until the shown screen is left, and gives the path that it led to. Going back gives `/`. */
export async function destination(): Promise<string> {
  return (await screen.findByTestId('destination')).props.children;
}
