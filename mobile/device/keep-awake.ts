import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from './device';

// Android rejects once the app's window is gone, and then there is no screen to keep on.
const ignore = (): void => undefined;

export function keepAwake(): Unsubscribe {
  const tag = randomUUID();
  const activated = activateKeepAwakeAsync(tag).catch(ignore);
  return () => {
    activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
  };
}
