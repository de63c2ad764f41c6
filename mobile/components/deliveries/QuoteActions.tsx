import type { ReactNode } from 'react';

import type { MessageKey } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { DriverRequest } from './useDriverRequestOnline';
import type { ShownQuote } from './useQuote';

interface QuoteActionsProps {
  driverRequest: DriverRequest;
  onDeliverMyself: (() => void) | undefined;
  onClose: () => void;
}

function confirmLabel({ activeDeliveryId, replacedFee }: ShownQuote): MessageKey {
  if (activeDeliveryId) return 'deliveries.quote.samePhone.confirm';
  return replacedFee === null ? 'common.confirm' : 'deliveries.quote.confirmNewFee';
}

export function QuoteActions({
  driverRequest,
  onDeliverMyself,
  onClose,
}: QuoteActionsProps): ReactNode {
  const { t } = useLocale();
  const { stage, isConfirming, confirm, quoteAgain } = driverRequest;

  return (
    <>
      {stage.name === 'quoting' && (
        <Button busy label={t('deliveries.quote.asking')} onPress={quoteAgain} />
      )}
      {stage.name === 'quoted' && (
        <Button
          label={t(confirmLabel(stage.quote))}
          busy={isConfirming}
          onPress={() => confirm(stage.quote)}
        />
      )}
      {stage.name === 'unanswered' && (
        <Button
          icon="refresh"
          label={t('deliveries.quote.unanswered.action')}
          onPress={() => confirm(stage.quote)}
        />
      )}
      {stage.name === 'failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={quoteAgain} />
      )}
      {stage.name === 'failed' && onDeliverMyself && (
        <Button
          variant="tinted"
          icon="walk-outline"
          label={t('deliveries.quote.deliverMyself')}
          onPress={onDeliverMyself}
        />
      )}
      <Button
        variant="secondary"
        label={t(stage.name === 'orderChanged' ? 'deliveries.viewOrder' : 'common.notNow')}
        disabled={isConfirming}
        onPress={onClose}
      />
    </>
  );
}
