import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { ServicesContext } from './contexts/services';
import { routes } from './routes';
import type { Services } from './services/start-services';

/** The screens. Swiping the app away unmounts them on Android, while the services listen on. */
export function App({ starting }: { starting: Promise<Services> }): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => void starting.then(setServices), [starting]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
