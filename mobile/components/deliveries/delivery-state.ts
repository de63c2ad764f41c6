import {
  endedUndelivered,
  isActiveDelivery,
  needsSupport,
  wasPickedUp,
} from '@warraq/domain/delivery';
import type { Delivery, DeliveryStatus } from '@warraq/domain/delivery';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

/** A status as the seller sees it: a booking that is in doubt looks different. */
type DeliveryState = DeliveryStatus | 'confirming' | 'untraced';

export function stateOf(delivery: Delivery): DeliveryState {
  if (needsSupport(delivery)) return 'untraced';
  return delivery.confirming ? 'confirming' : delivery.status;
}

/** The driver's phone, for as long as the driver is coming for the goods or has them. */
export function driverToCall(delivery: Delivery): string | null {
  const keptGoods = endedUndelivered(delivery) && wasPickedUp(delivery);
  return isActiveDelivery(delivery) || keptGoods ? delivery.driverPhone : null;
}

export const stateLooks: Record<DeliveryState, { tone: Tone; icon: IconName }> = {
  confirming: { tone: 'amber', icon: 'sync' },
  requested: { tone: 'amber', icon: 'time' },
  assigned: { tone: 'blue', icon: 'person' },
  picked_up: { tone: 'blue', icon: 'bicycle' },
  untraced: { tone: 'red', icon: 'help-buoy' },
  delivered: { tone: 'green', icon: 'checkmark-circle' },
  cancelled: { tone: 'grey', icon: 'close-circle' },
  failed: { tone: 'red', icon: 'alert-circle' },
};
