import type { OutsideOrder } from '@warraq/domain/delivery-request';
import { limits } from '@warraq/domain/limits';
import type { Pin } from '@warraq/domain/pin';
import type { ReactNode } from 'react';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { PinField } from '../location/PinField';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { PhoneField } from '../ui/PhoneField';
import type { OutsideOrderDraft } from './outside-order-draft';
import { PastedPinField } from './PastedPinField';

interface OutsideOrderFieldsProps {
  form: CheckedForm<OutsideOrderDraft, OutsideOrder>;
}

export function OutsideOrderFields({ form }: OutsideOrderFieldsProps): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const { control, setFocus, setValue } = form;

  function placePin(pin: Pin | null): void {
    setValue('lng', pin?.lng ?? null, { shouldDirty: true });
    setValue('lat', pin?.lat ?? null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Card className="gap-3">
        <FormTextField
          optional
          control={control}
          name="customerName"
          label={t('deliveries.send.name')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('customerPhone')}
        />
        <PhoneField control={control} name="customerPhone" label={t('deliveries.send.phone')} />
      </Card>
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="addressText"
          label={t('deliveries.send.address')}
          placeholder={t('deliveries.send.addressExample')}
          autoComplete="off"
        />
        <PinField
          control={control}
          lat="lat"
          lng="lng"
          label={t('deliveries.send.pin')}
          near={shop}
        />
        <PastedPinField onPin={placePin} />
      </Card>
      <Card className="gap-3">
        <AmountField
          control={control}
          name="cashToCollect"
          label={t('deliveries.money.cash')}
          hint={t('deliveries.send.cashHint')}
        />
        <FormTextField
          optional
          multiline
          control={control}
          name="note"
          label={t('deliveries.send.note')}
          limit={limits.noteLength}
        />
      </Card>
    </>
  );
}
