import type { BalanceEntry } from '@warraq/domain/cash-balance';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { PaymentSheet } from './PaymentSheet';

interface RecordPaymentButtonProps {
  balance: number;
  entries: readonly BalanceEntry[];
}

/**
 * A payment's id outlives its sheet, and changes only once the payment is known to be recorded.
 * So starting again after a lost reply cannot record it twice.
 */
export function RecordPaymentButton({ balance, entries }: RecordPaymentButtonProps): ReactNode {
  const { t } = useLocale();
  const { newId } = useServices().device;
  const [paymentId, setPaymentId] = useState(newId);
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && entries.some(({ id }) => id === paymentId)) setPaymentId(newId());

  function finish(): void {
    setIsOpen(false);
    setPaymentId(newId());
  }

  return (
    <>
      <Button label={t('cash.payment.title')} onPress={() => setIsOpen(true)} />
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
