import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import type { DriverRequestStage } from './useDriverRequestOnline';

interface QuoteWarningProps {
  stage: DriverRequestStage;
  onViewDelivery: (id: string) => void;
}

export function QuoteWarning({ stage, onViewDelivery }: QuoteWarningProps): ReactNode {
  const { t } = useLocale();
  if (stage.name === 'unanswered' || stage.name === 'orderChanged') {
    return (
      <Banner
        tone="amber"
        icon="alert-circle-outline"
        title={t(`deliveries.quote.${stage.name}.title`)}
        message={t(`deliveries.quote.${stage.name}.message`)}
      />
    );
  }

  const activeDeliveryId = stage.name !== 'failed' && stage.quote?.activeDeliveryId;
  if (!activeDeliveryId) return null;
  return (
    <Banner
      tone="amber"
      icon="alert-circle-outline"
      title={t('deliveries.quote.samePhone.title')}
      action={{
        label: t('deliveries.viewDelivery'),
        onPress: () => onViewDelivery(activeDeliveryId),
      }}
    />
  );
}
