import { outsideOrderSchema } from '@warraq/domain/delivery-request';
import type { OutsideOrder } from '@warraq/domain/delivery-request';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { MayHaveBookedDialog } from '../../../components/deliveries/MayHaveBookedDialog';
import { blankDraft, draftFrom } from '../../../components/deliveries/outside-order-draft';
import { OutsideOrderFields } from '../../../components/deliveries/OutsideOrderFields';
import { QuoteSheet } from '../../../components/deliveries/QuoteSheet';
import { outsideShipment } from '../../../components/deliveries/shipment';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useCheckedForm } from '../../../hooks/ui/useCheckedForm';
import { useDiscardGuard } from '../../../hooks/ui/useDiscardGuard';
import { useKnownDelivery } from '../../../hooks/useDeliveries';
import { useLocale } from '../../../i18n/useLocale';

export default function SendToDriverScreen(): ReactNode {
  const { t } = useLocale();
  const earlier = useKnownDelivery(useLocalSearchParams<{ repeat?: string }>().repeat);
  const form = useCheckedForm(outsideOrderSchema, earlier ? draftFrom(earlier) : blankDraft);
  // A sheet that may have booked a driver is hidden, not dropped: a new quote could book a second.
  const [sheet, setSheet] = useState<{ order: OutsideOrder; visible: boolean } | null>(null);
  const isUnanswered = sheet?.visible === false;
  const guard = useDiscardGuard(form.isDirty || isUnanswered);

  function showQuote(order: OutsideOrder): void {
    setSheet({ order: sheet?.order ?? order, visible: true });
  }

  return (
    <Screen
      title={t('deliveries.send.title')}
      subtitle={t('deliveries.send.subtitle')}
      footer={<Button label={t('deliveries.send.submit')} onPress={() => form.submit(showQuote)} />}
    >
      <OutsideOrderFields form={form} />
      {sheet && (
        <QuoteSheet
          visible={sheet.visible}
          shipment={outsideShipment(sheet.order)}
          onClose={({ mayHaveBooked }) =>
            setSheet(mayHaveBooked ? { ...sheet, visible: false } : null)
          }
          onViewDelivery={(id) => {
            setSheet(null);
            router.push(`/delivery/${id}`);
          }}
          onBooked={({ id }) => {
            setSheet(null);
            guard.leave(() => router.replace(`/delivery/${id}`));
          }}
        />
      )}
      {isUnanswered ? (
        <MayHaveBookedDialog {...guard.dialog} />
      ) : (
        <DiscardDialog {...guard.dialog} />
      )}
    </Screen>
  );
}
