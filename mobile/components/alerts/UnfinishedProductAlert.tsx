import type { ReactNode } from 'react';

import { useUnfinishedProduct } from '../../hooks/useUnfinishedProduct';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { AlertRoom } from './AlertRoom';

export function UnfinishedProductAlert(): ReactNode {
  const { t } = useLocale();
  const product = useUnfinishedProduct();
  if (!product) return null;

  const title = t('alerts.unfinishedProduct.title');
  return (
    <AlertRoom announcement={title}>
      <Banner
        tone="blue"
        icon="create"
        title={title}
        action={{ label: t('alerts.unfinishedProduct.action'), onPress: product.resume }}
        onDismiss={product.discard}
      />
    </AlertRoom>
  );
}
