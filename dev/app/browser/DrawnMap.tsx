import type { Pin } from '@warraq/domain/pin';
import { useTheme } from '@warraq/mobile/theme/useTheme';
import type { ReactNode } from 'react';

import { mapTile } from './map-tile';

export const PIXELS_PER_DEGREE = 70_000;
// From the river in the middle of the tile to its south bank.
const PIXELS_TO_BANK = 28;

interface DrawnMapProps {
  centre: Pin;
  /** The place that is drawn on the river bank. */
  origin?: Pin;
  tilePixels?: number;
}

export function DrawnMap({ centre, origin = centre, tilePixels = 400 }: DrawnMapProps): ReactNode {
  const { scheme } = useTheme();
  const x = (origin.lng - centre.lng) * PIXELS_PER_DEGREE;
  const y = (centre.lat - origin.lat) * PIXELS_PER_DEGREE - PIXELS_TO_BANK;
  return (
    <div
      style={{
        flex: 1,
        backgroundImage: mapTile(scheme),
        backgroundSize: tilePixels,
        backgroundPosition: `calc(50% + ${x}px) calc(50% + ${y}px)`,
      }}
    />
  );
}
