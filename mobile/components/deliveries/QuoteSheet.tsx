import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { lightTap } from '../ui/haptics';
import { Inset } from '../ui/Inset';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { explainDeliveryFailure, orderName } from './delivery-words';
import { QuoteActions } from './QuoteActions';
import { QuoteFigures } from './QuoteFigures';
import type { Shipment } from './shipment';
import { StopRow } from './StopRow';
import { useDriverRequestOnline } from './useDriverRequestOnline';

interface QuoteSheetProps {
  shipment: Shipment;
  /** A hidden sheet keeps its quote. */
  visible?: boolean;
  onBooked: (delivery: Delivery) => void;
  onClose: (outcome: { mayHaveBooked: boolean }) => void;
  onDeliverMyself?: () => void;
  /** For the unfinished delivery that already goes to this phone. */
  onViewDelivery: (id: string) => void;
}

/** Asks for a quote as it mounts, and books the driver on Confirm. */
export function QuoteSheet({
  shipment,
  visible,
  onBooked,
  onClose,
  onDeliverMyself,
  onViewDelivery,
}: QuoteSheetProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const shop = useShop();
  const driverRequest = useDriverRequestOnline(shipment.request, (delivery) => {
    lightTap();
    onBooked(delivery);
  });
  const { stage, isConfirming, quoteAgain } = driverRequest;
  const activeDeliveryId = stage.name === 'quoted' ? stage.quote.activeDeliveryId : null;

  function close(): void {
    if (!isConfirming) onClose({ mayHaveBooked: stage.name === 'unanswered' });
  }

  return (
    <Sheet
      visible={visible}
      icon="bicycle-outline"
      title={t('deliveries.quote.title')}
      subtitle={orderName(locale, shipment.orderNumber)}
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
      {activeDeliveryId && (
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          title={t('deliveries.quote.samePhone.title')}
          message={t('deliveries.quote.samePhone.message')}
          action={{
            label: t('deliveries.viewDelivery'),
            onPress: () => onViewDelivery(activeDeliveryId),
          }}
        />
      )}
      <Inset>
        <StopRow end="from" name={shop.name} address={shop.addressText} />
        <StopRow
          end="to"
          name={shipment.customerName ?? format.phone(shipment.customerPhone)}
          address={shipment.addressText}
        />
      </Inset>
      {stage.name === 'quoting' && (
        <Skeleton>
          <View className="h-4 w-24 rounded-full bg-well" />
          <View className="h-10 w-44 rounded-tile bg-well" />
          <View className="mt-3 h-4 rounded-full bg-well" />
          <View className="h-4 rounded-full bg-well" />
        </Skeleton>
      )}
      {stage.name === 'quoted' && (
        <QuoteFigures quote={stage.quote} shipment={shipment} onExpired={quoteAgain} />
      )}
      {(stage.name === 'unanswered' || stage.name === 'orderChanged') && (
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          title={t(`deliveries.quote.${stage.name}.title`)}
          message={t(`deliveries.quote.${stage.name}.message`)}
        />
      )}
    </Sheet>
  );
}
