import type { Pin } from '@warraq/domain/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/services';
import { useLocale } from '../../i18n/useLocale';
import { CentrePin } from './CentrePin';

/** Takes no touches, so the screen around it still scrolls. */
export function MapPreview({ pin }: { pin: Pin }): ReactNode {
  const { t } = useLocale();
  const { Still } = useServices().device.maps;
  return (
    <View
      accessible
      role="img"
      aria-label={t('location.map')}
      className="h-32 overflow-hidden rounded-row border border-line bg-well"
    >
      <View aria-hidden pointerEvents="none" style={{ flex: 1, direction: 'ltr' }}>
        <Still centre={{ lat: pin.lat, lng: pin.lng }} />
      </View>
      <CentrePin />
    </View>
  );
}
