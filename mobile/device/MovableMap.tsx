import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';

import { useTheme } from '../theme/useTheme';
import type { MovableMapProps } from './device';
import { regionAround } from './map-region';

export function MovableMap({ focus, onMoved }: MovableMapProps): ReactNode {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  // Apple's map never sets `isGesture`, so a touch tells the seller's moves from our own.
  const touchedSinceFocus = useRef(false);

  useEffect(() => {
    if (!ready) return;
    touchedSinceFocus.current = false;
    map.current?.animateToRegion(regionAround(focus));
  }, [focus, ready]);

  function noteTouch(): void {
    touchedSinceFocus.current = true;
  }

  function reportMove({ latitude, longitude }: Region, { isGesture }: Details): void {
    if (isGesture || touchedSinceFocus.current) onMoved({ lat: latitude, lng: longitude });
  }

  return (
    <View style={{ flex: 1 }} onTouchStart={noteTouch}>
      <MapView
        ref={map}
        style={{ flex: 1 }}
        initialRegion={regionAround(focus)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={reportMove}
      />
    </View>
  );
}
