import { readPastedPin } from '@warraq/domain/pasted-pin';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { PinField } from '../location/PinField';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { placePin } from './outside-order-draft';
import type { OutsideOrderForm } from './outside-order-draft';

const LONGEST_LINK = 2_000;

/** The customer's pin, placed by hand or from a link, such as a location shared on WhatsApp. */
export function DestinationPinFields({ form }: { form: OutsideOrderForm }): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const { control, setValue } = form;
  const {
    field: { ref, value: link },
    fieldState,
  } = useController({ control, name: 'mapLink' });
  const error = useFieldError(fieldState.error);
  const [isPlacedByHand, setIsPlacedByHand] = useState(false);
  const isPinFromLink = !isPlacedByHand && typeof readPastedPin(link) !== 'string';

  function changeLink(changed: string): void {
    setValue('mapLink', changed, { shouldDirty: true, shouldValidate: true });
    const reading = readPastedPin(changed);
    const isErasing = link.includes(changed);
    const isNewPlace = typeof reading !== 'string' && !shallow(reading, readPastedPin(link));
    if (isPlacedByHand && (isErasing || !isNewPlace)) return;

    setIsPlacedByHand(false);
    if (typeof reading !== 'string') placePin(form, reading);
    // A pin must not outlive the link that it came from: that was some other place.
    else if (isPinFromLink) placePin(form, null);
  }

  return (
    <>
      <PinField
        control={control}
        lat="lat"
        lng="lng"
        label={t('deliveries.send.pin')}
        near={shop}
        onPlace={() => setIsPlacedByHand(true)}
      />
      <TextField
        ltr
        optional
        ref={ref}
        label={t('deliveries.send.paste')}
        hint={t('deliveries.send.pasteHint')}
        error={error}
        placeholder="33.3152, 44.3661"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={LONGEST_LINK}
        value={link}
        onChangeText={changeLink}
        suffix={
          link === '' ? (
            <Icon name="link-outline" color="quiet" />
          ) : (
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('deliveries.send.clearLink')}
              onPress={() => changeLink('')}
            />
          )
        }
      />
    </>
  );
}
