import type { Delivery } from '@warraq/domain/delivery';
import { limits } from '@warraq/domain/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Divider } from '../ui/Divider';
import { lightTap } from '../ui/haptics';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { explainDeliveryFailure } from './delivery-words';
import { QuoteActions } from './QuoteActions';
import { QuoteCash } from './QuoteCash';
import { QuoteCountdown } from './QuoteCountdown';
import { QuoteFee } from './QuoteFee';
import { QuoteWarning } from './QuoteWarning';
import { RecipientRow } from './RecipientRow';
import type { Shipment } from './shipment';
import { useDriverRequestOnline } from './useDriverRequestOnline';

interface QuoteSheetProps {
  shipment: Shipment;
  onBooked: (delivery: Delivery) => void;
  /** It gets the quote whose Confirm had no answer, if there is one: that may have booked a driver. */
  onClose: (unansweredQuoteId: string | null) => void;
  onDeliverMyself?: () => void;
  /** For the unfinished delivery that already goes to this phone. */
  onViewDelivery: (id: string) => void;
}

/** Asks for a quote as it mounts, and books the driver on Confirm. */
export function QuoteSheet({
  shipment: { request, recipient, agreedFee },
  onBooked,
  onClose,
  onDeliverMyself,
  onViewDelivery,
}: QuoteSheetProps): ReactNode {
  const locale = useLocale();
  const [addFee, setAddFee] = useState(false);
  const isOutside = !('orderId' in request);
  const driverRequest = useDriverRequestOnline(
    isOutside ? { ...request, addFee } : request,
    (delivery) => {
      lightTap();
      onBooked(delivery);
    },
  );
  const { stage, isConfirming, quoteAgain } = driverRequest;
  const quote = 'quote' in stage ? stage.quote : undefined;
  const feeFits = quote && (addFee || quote.cashToCollect + quote.fee <= limits.cash.max);

  function close(): void {
    if (!isConfirming) onClose(stage.name === 'unanswered' ? stage.quote.quoteId : null);
  }

  function viewDelivery(id: string): void {
    if (!isConfirming) onViewDelivery(id);
  }

  function changeAddFee(value: boolean): void {
    if (stage.name === 'quoted' && !isConfirming) setAddFee(value);
  }

  return (
    <Sheet
      title={locale.t('deliveries.quote.title')}
      heading={<RecipientRow icon="location" recipient={recipient} className="" />}
      onClose={close}
      failure={stage.name === 'failed' ? explainDeliveryFailure(locale, stage.error) : null}
      footer={
        <QuoteActions
          driverRequest={driverRequest}
          onDeliverMyself={onDeliverMyself}
          onClose={close}
        />
      }
    >
      <Divider />
      {stage.name === 'quoting' && !quote && <QuoteSkeleton />}
      {quote && (
        <QuoteFee quote={quote}>
          {stage.name === 'quoted' && (
            <QuoteCountdown holdsUntil={quote.holdsUntil} onExpired={quoteAgain} />
          )}
        </QuoteFee>
      )}
      <QuoteWarning stage={stage} onViewDelivery={viewDelivery} />
      {isOutside && feeFits && stage.name !== 'unanswered' && (
        <AddFeeRow value={addFee} onChange={changeAddFee} />
      )}
      {quote && (
        <QuoteCash quote={quote} agreedFee={agreedFee} isBeingReplaced={stage.name === 'quoting'} />
      )}
    </Sheet>
  );
}

function QuoteSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="h-4 w-24 rounded-full bg-well" />
      <View className="h-10 w-44 rounded-tile bg-well" />
      <View className="mt-3 h-4 rounded-full bg-well" />
      <View className="h-4 rounded-full bg-well" />
    </Skeleton>
  );
}

function AddFeeRow(toggle: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const label = useLocale().t('deliveries.quote.addFee');
  return (
    <View className="flex-row items-center gap-3 rounded-tile bg-page px-3">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <Toggle label={label} {...toggle} />
    </View>
  );
}
