import * as Location from 'expo-location';

import type { Maps } from './device';

const CLOSE_METRES = 100;
const RECENT_AND_CLOSE = { maxAge: 2 * 60_000, requiredAccuracy: CLOSE_METRES };
const FIX_TIMEOUT_MS = 8_000;

/** Indoors a fix may never come, and expo-location has no timeout of its own. */
function timedFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time.')), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function newFix(): Promise<Location.LocationObject> {
  // Android may ask to turn location on, and the seller's time to answer is not the fix's.
  // After a refusal, GPS alone may still be on.
  await Location.enableNetworkProviderAsync().catch(() => undefined);
  return timedFix();
}

export const locate: Maps['locate'] = async () => {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';

    const lastKnown = await Location.getLastKnownPositionAsync(RECENT_AND_CLOSE);
    const { coords } = lastKnown ?? (await newFix());
    const isRough = coords.accuracy === null || coords.accuracy > CLOSE_METRES;
    return { lat: coords.latitude, lng: coords.longitude, isRough };
  } catch {
    return 'unavailable';
  }
};
