import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The present time, renewed at each interval and whenever the app returns to the front. */
export function useNow(everySeconds = 15): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, everySeconds * 1000);
    const stopWatchingFocus = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, [everySeconds]);

  return now;
}
