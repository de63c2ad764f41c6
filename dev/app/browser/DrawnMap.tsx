import type { Pin } from '@warraq/domain/pin';
import { useTheme } from '@warraq/mobile/theme/useTheme';
import type { ReactNode } from 'react';

import { mapTile } from './map-tile';

export const PIXELS_PER_DEGREE = 70_000;

interface DrawnMapProps {
  centre: Pin;
  /** The place that lies in the middle of the tile, beside the river. */
  origin?: Pin;
}

export function DrawnMap({ centre, origin = centre }: DrawnMapProps): ReactNode {
  const { scheme } = useTheme();
  const x = (origin.lng - centre.lng) * PIXELS_PER_DEGREE;
  const y = (centre.lat - origin.lat) * PIXELS_PER_DEGREE;
  const backgroundPosition = `calc(50% + ${x}px) calc(50% + ${y}px)`;
  return <div style={{ flex: 1, backgroundImage: mapTile(scheme), backgroundPosition }} />;
}
