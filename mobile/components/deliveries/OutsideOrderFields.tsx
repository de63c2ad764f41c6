import { limits } from '@warraq/domain/limits';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { PhoneField } from '../ui/PhoneField';
import { CustomerSuggestions } from './CustomerSuggestions';
import { DestinationPinFields } from './DestinationPinFields';
import type { OutsideOrderForm } from './outside-order-draft';

export function OutsideOrderFields({
  form,
  startsBlank,
}: {
  form: OutsideOrderForm;
  startsBlank: boolean;
}): ReactNode {
  const { t } = useLocale();
  const { control, setFocus } = form;

  return (
    <>
      <Card className="gap-3">
        <PhoneField
          autoFocus={startsBlank}
          control={control}
          name="customerPhone"
          label={t('deliveries.send.phone')}
        />
        <CustomerSuggestions form={form} />
        <FormTextField
          optional
          control={control}
          name="customerName"
          label={t('deliveries.send.name')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('cashToCollect')}
        />
      </Card>
      <Card className="gap-3">
        <AmountField
          control={control}
          name="cashToCollect"
          label={t('deliveries.money.cash')}
          hint={t('deliveries.send.cashHint')}
        />
        <FormTextField
          control={control}
          name="addressText"
          label={t('deliveries.send.address')}
          placeholder={t('deliveries.send.addressExample')}
          autoComplete="off"
        />
        <DestinationPinFields form={form} />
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
