import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from './contexts/services';
import type { Device } from './device/device';
import { routes } from './routes';
import type { Settings } from './services/settings';
import { startServices } from './services/start-services';
import type { Services } from './services/start-services';

interface AppProps {
  device: Device;
  settings: Settings;
}

export function App({ device, settings }: AppProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    const starting = startServices(device, settings);
    void starting.then(setServices);
    return () => void starting.then((started) => started.stop());
  }, [device, settings]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
