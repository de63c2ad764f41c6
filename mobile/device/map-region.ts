import type { Pin } from '@warraq/domain/pin';
import type { Region } from 'react-native-maps';

// About 500 metres: close enough to tell one shop front from the next street.
const SPAN_DEGREES = 0.005;

export function regionAround({ lat, lng }: Pin): Region {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: SPAN_DEGREES,
    longitudeDelta: SPAN_DEGREES,
  };
}
