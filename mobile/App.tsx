import { QueryClientProvider } from '@tanstack/react-query';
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

  // Timers and the live link stop in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') services?.catchUp();
    });
    return () => subscription.remove();
  }, [services]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
