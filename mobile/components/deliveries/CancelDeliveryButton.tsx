import { useState } from 'react';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useCancelDeliveryOnline } from '../../hooks/useDeliveries';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { lightTap } from '../ui/haptics';
import { explainDeliveryFailure } from './delivery-words';

export function CancelDeliveryButton({ deliveryId }: { deliveryId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const toast = useToast();
  const cancelling = useCancelDeliveryOnline(deliveryId);
  const [isAsking, setIsAsking] = useState(false);

  // A toast, since this button is gone by then if pickup won the race.
  function cancel(): void {
    setIsAsking(false);
    cancelling
      .mutateAsync()
      .then(lightTap, (error: unknown) => toast(explainDeliveryFailure(locale, error), 'failure'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('deliveries.cancel.action')}
        busy={cancelling.isPending}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon="close-circle-outline"
        tone="red"
        title={t('deliveries.cancel.title')}
        message={t('deliveries.cancel.message')}
        confirmLabel={t('deliveries.cancel.confirm')}
        cancelLabel={t('deliveries.cancel.keep')}
        onConfirm={cancel}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
