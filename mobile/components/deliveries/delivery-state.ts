import type { Delivery, DeliveryStatus } from '@warraq/domain/delivery';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

/** A status as the seller sees it: a request that the company has not confirmed looks different. */
type DeliveryState = DeliveryStatus | 'confirming';

export function stateOf({ status, confirming }: Delivery): DeliveryState {
  return confirming ? 'confirming' : status;
}

export const stateLooks: Record<DeliveryState, { tone: Tone; icon: IconName }> = {
  confirming: { tone: 'amber', icon: 'sync' },
  requested: { tone: 'amber', icon: 'time' },
  assigned: { tone: 'blue', icon: 'person' },
  picked_up: { tone: 'blue', icon: 'bicycle' },
  delivered: { tone: 'green', icon: 'checkmark-circle' },
  cancelled: { tone: 'grey', icon: 'close-circle' },
  failed: { tone: 'red', icon: 'alert-circle' },
};
