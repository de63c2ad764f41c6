import { BAGHDAD_CENTRE } from '@warraq/domain/pin';
import type { Pin } from '@warraq/domain/pin';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { shadows } from '../../theme/tokens';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MapPreview } from './MapPreview';
import { PinPicker } from './PinPicker';

interface PinFieldProps<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
  /** The two fields that hold the pin. While they are null, the seller must place it. */
  lat: Path<Typed>;
  lng: Path<Typed>;
  label: string;
  hint?: string;
  /** Where the map opens while there is no pin. */
  near?: Pin;
  /** The seller has confirmed a pin. */
  onPlace?: () => void;
}

function pinAt(lat: unknown, lng: unknown): Pin | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function PinField<Typed extends FieldValues, Clean>({
  control,
  lat,
  lng,
  label,
  hint,
  near = BAGHDAD_CENTRE,
  onPlace,
}: PinFieldProps<Typed, Clean>): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const latitude = useController({ control, name: lat });
  const longitude = useController({ control, name: lng });
  const { ref: focusRef } = latitude.field;
  const error = useFieldError(latitude.fieldState.error);
  const [picking, setPicking] = useState(false);
  const pin = pinAt(latitude.field.value, longitude.field.value);
  const action = t(pin ? 'location.change' : 'location.place');

  function place(placed: Pin): void {
    // The latitude goes last, since the whole pin is checked on it.
    longitude.field.onChange(placed.lng);
    latitude.field.onChange(placed.lat);
    onPlace?.();
    setPicking(false);
  }

  return (
    <View>
      <Field label={label} hint={hint} error={error} focusRef={focusRef}>
        <Pressable
          role="button"
          aria-label={action}
          accessibilityHint={label}
          onPress={() => setPicking(true)}
          className="active:opacity-70"
        >
          {pin ? (
            <View aria-hidden>
              <MapPreview pin={pin} />
              <View
                className="absolute end-2 top-2 flex-row items-center gap-1 rounded-full bg-surface px-2.5 py-1.5"
                style={shadows.raised}
              >
                {!isNarrow && <Icon name="move" size={14} color="action" />}
                <Text variant="caption" weight="bold" color="action" maxFontSizeMultiplier={1.3}>
                  {action}
                </Text>
              </View>
            </View>
          ) : (
            <View className="min-h-24 items-center justify-center gap-1 rounded-row border border-dashed border-green bg-green-tint p-3">
              <Icon name="location-outline" size={26} color="green" />
              <Text variant="strong" color="green" className="text-center">
                {action}
              </Text>
            </View>
          )}
        </Pressable>
      </Field>
      {picking && (
        <PinPicker
          title={label}
          start={pin ?? near}
          mustPlace={!pin}
          onConfirm={place}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
