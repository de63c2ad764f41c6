import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

// Natural Earth 1:10m (public domain), widened by 2 km and simplified.
import iraqOutline from './iraq-outline.json' with { type: 'json' };

export interface Pin {
  lat: number;
  lng: number;
}

export const BAGHDAD_CENTRE: Pin = { lat: 33.3152, lng: 44.3661 };

export function isInIraq({ lat, lng }: Pin): boolean {
  return booleanPointInPolygon([lng, lat], {
    type: 'Polygon',
    coordinates: iraqOutline.coordinates,
  });
}
