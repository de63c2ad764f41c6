import { useMutation } from '@tanstack/react-query';
import type { BalanceEntry } from '@warraq/domain/cash-balance';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useToast } from '../../contexts/toast';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { PaymentSheet } from './PaymentSheet';

interface RecordPaymentButtonProps {
  entries: readonly BalanceEntry[];
  fetchBalance: () => Promise<number>;
}

/**
 * A payment's id outlives its sheet, and changes only once the payment is known to be recorded.
 * So starting again after a lost reply cannot record it twice.
 */
export function RecordPaymentButton({
  entries,
  fetchBalance,
}: RecordPaymentButtonProps): ReactNode {
  const { t, explain } = useLocale();
  const toast = useToast();
  const { newId } = useServices().device;
  const [paymentId, setPaymentId] = useState(newId);
  // A saved balance may not show a payment whose reply was lost, or another phone's.
  const opening = useMutation({
    mutationFn: fetchBalance,
    onError: (error) => toast(explain(error), 'failure'),
  });
  if (!opening.isSuccess && entries.some(({ id }) => id === paymentId)) setPaymentId(newId());

  function finish(): void {
    opening.reset();
    setPaymentId(newId());
  }

  return (
    <>
      <Button label={t('cash.payment.title')} busy={opening.isPending} onPress={opening.mutate} />
      {opening.isSuccess && (
        <PaymentSheet
          paymentId={paymentId}
          balance={opening.data}
          onRecorded={finish}
          onClose={opening.reset}
        />
      )}
    </>
  );
}
