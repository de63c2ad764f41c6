import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import MapView, { type Details, type EdgePadding, type Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';
import type { MovableMapProps } from './device';
import { regionAround } from './map-region';

const CARD_CLEARANCE = 220;

/** Lifts the map maker's logo above the picker's card. The top matches, so the centre stays put. */
function useMapPadding(): EdgePadding {
  const insets = useSafeAreaInsets();
  const addedBySystem = Platform.OS === 'ios' ? insets : { top: 0, bottom: 0 };
  return {
    top: CARD_CLEARANCE - addedBySystem.top,
    bottom: CARD_CLEARANCE - addedBySystem.bottom,
    left: 0,
    right: 0,
  };
}

export function MovableMap({ focus, onMoved }: MovableMapProps): ReactNode {
  const { scheme } = useTheme();
  const padding = useMapPadding();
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
        // Android crashes if it is padded between its layout and being ready.
        mapPadding={ready ? padding : undefined}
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
