import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { ConfirmQuoteButton } from './ConfirmQuoteButton';
import type { DriverRequest } from './useDriverRequestOnline';

interface QuoteActionsProps {
  driverRequest: DriverRequest;
  onDeliverMyself: (() => void) | undefined;
  onClose: () => void;
}

export function QuoteActions({
  driverRequest,
  onDeliverMyself,
  onClose,
}: QuoteActionsProps): ReactNode {
  const { t } = useLocale();
  const { stage, isConfirming, confirm, quoteAgain } = driverRequest;

  if (stage.name === 'quoting') {
    return <Button busy label={t('deliveries.quote.asking')} onPress={quoteAgain} />;
  }
  if (stage.name === 'quoted') {
    return (
      <ConfirmQuoteButton
        key={stage.quote.quoteId}
        quote={stage.quote}
        busy={isConfirming}
        onPress={() => confirm(stage.quote)}
      />
    );
  }
  return (
    <>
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
        small
        variant="secondary"
        label={t(stage.name === 'orderChanged' ? 'deliveries.viewOrder' : 'common.notNow')}
        onPress={onClose}
      />
    </>
  );
}
