import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EarlierBookingSheet } from '../../../components/deliveries/EarlierBookingSheet';
import { MayHaveBookedDialog } from '../../../components/deliveries/MayHaveBookedDialog';
import {
  blankDraft,
  draftFrom,
  draftSchema,
} from '../../../components/deliveries/outside-order-draft';
import { OutsideOrderFields } from '../../../components/deliveries/OutsideOrderFields';
import { QuoteSheet } from '../../../components/deliveries/QuoteSheet';
import { outsideShipment } from '../../../components/deliveries/shipment';
import { useOutsideOrderSteps } from '../../../components/deliveries/useOutsideOrderSteps';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useCheckedForm } from '../../../hooks/ui/useCheckedForm';
import { useKnownDelivery } from '../../../hooks/useDeliveries';
import { useLocale } from '../../../i18n/useLocale';

export default function SendToDriverScreen(): ReactNode {
  const { t } = useLocale();
  const repeated = useKnownDelivery(useLocalSearchParams<{ repeat?: string }>().repeat);
  const form = useCheckedForm(draftSchema, repeated ? draftFrom(repeated) : blankDraft);
  const { step, mayHaveBooked, leavingDialog, submit, showQuote, showForm, showBooked } =
    useOutsideOrderSteps(form.isDirty);

  return (
    <Screen
      title={t('deliveries.send.title')}
      subtitle={t('deliveries.send.subtitle')}
      failure={form.failure}
      footer={
        <Button
          label={t('deliveries.send.submit')}
          busy={form.isSubmitting}
          onPress={() => form.submit(({ mapLink, ...order }) => submit(order))}
        />
      }
    >
      <OutsideOrderFields form={form} startsBlank={!repeated} />
      {step.name === 'earlierBooking' && (
        <EarlierBookingSheet
          deliveryId={step.deliveryId}
          onContinue={() => showQuote(step.order)}
          onClose={showForm}
        />
      )}
      {step.name === 'quote' && (
        <QuoteSheet
          shipment={outsideShipment(step.order)}
          onClose={showForm}
          onBooked={showBooked}
          onViewDelivery={(id) => {
            showForm();
            router.push(`/delivery/${id}`);
          }}
        />
      )}
      {mayHaveBooked ? (
        <MayHaveBookedDialog {...leavingDialog} />
      ) : (
        <DiscardDialog {...leavingDialog} />
      )}
    </Screen>
  );
}
