import { AppState } from 'react-native';

import type { Device } from './device';

export const isInFront = (): boolean => AppState.currentState === 'active';

export const watchFront: Device['watchFront'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  listener(isInFront());
  return () => subscription.remove();
};
