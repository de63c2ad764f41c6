import type { Unsubscribe } from '../device/device';

export function stopTogether(stops: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const stop of stops) stop();
  };
}
