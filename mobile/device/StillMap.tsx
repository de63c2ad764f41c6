import type { Pin } from '@warraq/domain/pin';
import type { ReactNode } from 'react';
import MapView from 'react-native-maps';

import { useTheme } from '../theme/useTheme';
import { regionAround } from './map-region';

export function StillMap({ centre }: { centre: Pin }): ReactNode {
  const { scheme } = useTheme();
  return (
    <MapView
      // The native map takes its first region and its colours once, when it is made.
      key={`${centre.lat},${centre.lng},${scheme}`}
      style={{ flex: 1 }}
      initialRegion={regionAround(centre)}
      userInterfaceStyle={scheme}
      liteMode
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    />
  );
}
