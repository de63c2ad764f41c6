import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { Card } from '../ui/Card';
import { DeliveryRow } from './DeliveryRow';

/** One delivery, outside any list. */
export function DeliveryCard(row: { delivery: Delivery; now: Date }): ReactNode {
  return (
    <Card flush>
      <DeliveryRow {...row} />
    </Card>
  );
}
