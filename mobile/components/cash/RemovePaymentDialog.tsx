import type { Payment } from '@warraq/domain/cash-balance';
import type { ReactNode } from 'react';

import { useRemovePaymentOnline } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';
import { Dialog } from '../ui/Dialog';
import { FactRow } from '../ui/FactRow';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { describeEntry } from './balance-words';

export function RemovePaymentDialog({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactNode {
  const locale = useLocale();
  const { t, format, explain } = locale;
  const removing = useRemovePaymentOnline();
  const { title, detail } = describeEntry(locale, payment, format.date(payment.at));

  return (
    <Dialog
      icon="trash-outline"
      tone="red"
      title={t('cash.removal.title')}
      message={t('cash.removal.message')}
      confirmLabel={t('cash.removal.confirm')}
      cancelLabel={t('cash.removal.keep')}
      busy={removing.isPending}
      failure={removing.error && explain(removing.error)}
      onConfirm={() => removing.mutate(payment.id, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <Inset>
        <FactRow label={title} value={format.money(Math.abs(payment.amount))} />
        <Text variant="detail" color="quiet">
          {detail}
        </Text>
      </Inset>
    </Dialog>
  );
}
