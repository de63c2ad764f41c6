import type { BackgroundListener } from './device';

/** iOS suspends an app that is not in front. Android's listener is in listener.android.ts. */
export function createListener(): BackgroundListener | null {
  return null;
}
