import { isInIraq } from '@warraq/domain/pin';
import type { Pin } from '@warraq/domain/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/services';
import { useLocale } from '../../i18n/useLocale';
import { shadows } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { CentrePin } from './CentrePin';
import { usePinPlacement } from './usePinPlacement';

interface PinPickerProps {
  title: string;
  start: Pin;
  /** `start` is only where the map opens, and cannot be confirmed as it is. */
  mustPlace: boolean;
  onConfirm: (pin: Pin) => void;
  onClose: () => void;
}

/** A full-screen map that moves under a fixed pin. */
export function PinPicker({
  title,
  start,
  mustPlace,
  onConfirm,
  onClose,
}: PinPickerProps): ReactNode {
  const { t } = useLocale();
  const { Movable } = useServices().device.maps;
  const insets = useSafeAreaInsets();
  const { focus, placed, locating, moveByHand, locate } = usePinPlacement(start);
  const pin = placed ?? focus;
  const outside = !isInIraq(pin);

  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 bg-well" style={{ direction: 'ltr' }}>
        <Movable focus={focus} onMoved={moveByHand} />
        <CentrePin refused={outside} />
      </View>
      <View className="absolute start-4" style={{ top: insets.top + 12 }}>
        <IconButton variant="floating" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 items-end gap-3"
        style={{ bottom: insets.bottom + 16 }}
      >
        <IconButton
          variant="floating"
          icon="locate"
          color="action"
          label={t('location.locate')}
          busy={locating === 'searching'}
          onPress={() => void locate()}
        />
        <View className="w-full gap-3 rounded-card bg-surface p-4" style={shadows.floating}>
          {outside ? (
            <FailureBanner message={t('errors.fields.pin_outside_iraq')} />
          ) : locating !== 'idle' && locating !== 'searching' ? (
            <Banner tone="amber" icon="navigate-outline" title={t(`location.${locating}`)} />
          ) : (
            <View className="flex-row items-center gap-3">
              <IconTile icon="location" />
              <View className="flex-1">
                <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
                <Text variant="detail" color="quiet" maxFontSizeMultiplier={1.3}>
                  {t('location.instruction')}
                </Text>
              </View>
            </View>
          )}
          <Button
            label={t('location.confirm')}
            disabled={outside || (mustPlace && !placed)}
            onPress={() => onConfirm(pin)}
          />
        </View>
      </View>
    </Overlay>
  );
}
