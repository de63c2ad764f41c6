import { useState } from 'react';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useCancelDeliveryOnline } from '../../hooks/useDeliveries';
import { useLocale } from '../../i18n/useLocale';
import { Dialog } from '../ui/Dialog';
import { lightTap } from '../ui/haptics';
import { SettingsRow } from '../ui/SettingsRow';
import { explainDeliveryFailure } from './delivery-words';

export function CancelDeliveryRow({ deliveryId }: { deliveryId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const toast = useToast();
  const cancelling = useCancelDeliveryOnline(deliveryId);
  const [isAsking, setIsAsking] = useState(false);

  // A toast, since this row is gone by then if pickup won the race.
  function cancel(): void {
    setIsAsking(false);
    cancelling
      .mutateAsync()
      .then(lightTap, (error: unknown) => toast(explainDeliveryFailure(locale, error), 'failure'));
  }

  return (
    <>
      <SettingsRow
        icon="close-circle-outline"
        tone="red"
        title={t(cancelling.isPending ? 'deliveries.cancel.asking' : 'deliveries.cancel.action')}
        onPress={cancelling.isPending ? undefined : () => setIsAsking(true)}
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
