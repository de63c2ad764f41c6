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
  balance: number;
  entries: readonly BalanceEntry[];
  /** Rejects if the server does not confirm the balance. */
  refreshBalance: () => Promise<unknown>;
}

/**
 * A payment's id outlives its sheet, and changes only once the payment is known to be recorded.
 * So starting again after a lost reply cannot record it twice.
 */
export function RecordPaymentButton({
  balance,
  entries,
  refreshBalance,
}: RecordPaymentButtonProps): ReactNode {
  const { t, explain } = useLocale();
  const toast = useToast();
  const { newId } = useServices().device;
  const [paymentId, setPaymentId] = useState(newId);
  const [isOpen, setIsOpen] = useState(false);
  // A saved balance may not show a payment whose reply was lost, or another phone's.
  const opening = useMutation({
    mutationFn: refreshBalance,
    onSuccess: () => setIsOpen(true),
    onError: (error) => toast(explain(error), 'failure'),
  });
  if (!isOpen && entries.some(({ id }) => id === paymentId)) setPaymentId(newId());

  function finish(): void {
    setIsOpen(false);
    setPaymentId(newId());
  }

  return (
    <>
      <Button label={t('cash.payment.title')} busy={opening.isPending} onPress={opening.mutate} />
      {isOpen && (
        <PaymentSheet
          paymentId={paymentId}
          balance={balance}
          onRecorded={finish}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
