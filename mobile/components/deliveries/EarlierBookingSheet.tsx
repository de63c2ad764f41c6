import { canCancelDelivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useJustAppeared } from '../../hooks/ui/useJustAppeared';
import { useNow } from '../../hooks/ui/useNow';
import { useCancelDeliveryOnline, useKnownDelivery } from '../../hooks/useDeliveries';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { explainDeliveryFailure } from './delivery-words';
import { DeliveryCard } from './DeliveryCard';

interface EarlierBookingSheetProps {
  deliveryId: string;
  /** Goes on to a quote for what the form now holds. */
  onContinue: () => void;
  onClose: () => void;
}

/** An unanswered Confirm did book a driver, and the seller has changed the form since. */
export function EarlierBookingSheet({
  deliveryId,
  onContinue,
  onClose,
}: EarlierBookingSheetProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow(60);
  const delivery = useKnownDelivery(deliveryId);
  const cancelling = useCancelDeliveryOnline(deliveryId);
  const isBusy = useJustAppeared() || cancelling.isPending;

  return (
    <Sheet
      icon="alert-circle-outline"
      tone="amber"
      title={t('deliveries.earlier.title')}
      onClose={onClose}
      failure={cancelling.error && explainDeliveryFailure(locale, cancelling.error)}
      footer={
        <>
          {delivery && canCancelDelivery(delivery) && (
            <Button
              label={t('deliveries.earlier.replace')}
              busy={isBusy}
              onPress={() => cancelling.mutate(undefined, { onSuccess: onContinue })}
            />
          )}
          <Button
            small
            variant="secondary"
            label={t('deliveries.earlier.keep')}
            disabled={isBusy}
            onPress={onContinue}
          />
        </>
      }
    >
      <Text color="soft">{t('deliveries.earlier.message')}</Text>
      {delivery && <DeliveryCard delivery={delivery} now={now} />}
    </Sheet>
  );
}
