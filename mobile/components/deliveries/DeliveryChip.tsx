import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { stateLooks, stateOf } from './delivery-state';

export function DeliveryChip({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useLocale();
  const state = stateOf(delivery);
  return <Chip label={t(`deliveries.state.${state}`)} tone={stateLooks[state].tone} />;
}
