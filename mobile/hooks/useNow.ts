import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The present time, renewed at each interval and whenever the app returns to the front. */
export function useNow(everySeconds = 15): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, everySeconds * 1000);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everySeconds]);

  return now;
}
