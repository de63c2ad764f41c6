import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from './device';

const TAG = 'taking-orders';

// Android rejects once the app's window is gone, and then there is no screen to keep on.
const ignore = (): void => undefined;

export function keepAwake(): Unsubscribe {
  // A tag left from a window that was swiped away would keep Android from marking the new one.
  deactivateKeepAwake(TAG).catch(ignore);
  activateKeepAwakeAsync(TAG).catch(ignore);
  return () => void deactivateKeepAwake(TAG).catch(ignore);
}
