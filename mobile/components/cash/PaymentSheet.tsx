import { formatAmount } from '@warraq/domain/amount';
import { paymentSchema } from '@warraq/domain/cash-balance';
import type { NewPayment } from '@warraq/domain/cash-balance';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useJustAppeared } from '../../hooks/ui/useJustAppeared';
import { useRecordPaymentOnline } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';
import { AmountField } from '../ui/AmountField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { lightTap } from '../ui/haptics';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

const directions = ['received', 'paid'] as const;
type Direction = (typeof directions)[number];

interface PaymentSheetProps {
  paymentId: string;
  balance: number;
  onRecorded: () => void;
  onClose: () => void;
}

/** It offers the payment that would settle the whole balance. */
export function PaymentSheet({
  paymentId,
  balance,
  onRecorded,
  onClose,
}: PaymentSheetProps): ReactNode {
  const { t, format } = useLocale();
  const toast = useToast();
  const justAppeared = useJustAppeared();
  const recording = useRecordPaymentOnline(paymentId);
  const [direction, setDirection] = useState<Direction>(balance < 0 ? 'paid' : 'received');
  const form = useCheckedForm(paymentSchema, {
    amount: balance === 0 ? '' : formatAmount(Math.abs(balance)),
    note: '',
  });

  async function record(typed: NewPayment): Promise<void> {
    const amount = direction === 'paid' ? -typed.amount : typed.amount;
    const recorded = await recording.mutateAsync({ ...typed, amount });
    if (recorded.amount !== amount) {
      const earlier = format.money(Math.abs(recorded.amount));
      toast(t('cash.payment.recordedEarlier', { amount: earlier }), 'failure');
    }
    lightTap();
    onRecorded();
  }

  return (
    <Sheet
      title={t('cash.payment.title')}
      subtitle={t('cash.payment.subtitle')}
      onClose={onClose}
      failure={form.failure}
      footer={
        <Button
          label={t('cash.payment.submit')}
          busy={justAppeared || form.isSubmitting}
          onPress={() => form.submit(record)}
        />
      }
    >
      <Segments
        options={directions.map((value) => ({ value, label: t(`cash.payment.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <AmountField
        selectTextOnFocus
        control={form.control}
        name="amount"
        label={t('cash.payment.amount')}
      />
      <FormTextField
        optional
        control={form.control}
        name="note"
        label={t('cash.payment.note')}
        placeholder={t('cash.payment.noteExample')}
      />
    </Sheet>
  );
}
