import * as Location from 'expo-location';

import type { Maps } from './device';

const RECENT_AND_CLOSE = { maxAge: 2 * 60_000, requiredAccuracy: 100 };
const FIX_TIMEOUT_MS = 8_000;

/** Indoors a fix may never come, and expo-location has no timeout of its own. */
function timedFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time.')), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locate: Maps['locate'] = async () => {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';

    const lastKnown = await Location.getLastKnownPositionAsync(RECENT_AND_CLOSE);
    const { coords } = lastKnown ?? (await timedFix());
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
};
