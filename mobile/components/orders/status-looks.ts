import type { OrderStatus } from '@warraq/domain/order';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const statusLooks: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  new: { tone: 'green', icon: 'sparkles' },
  accepted: { tone: 'blue', icon: 'checkmark-circle' },
  preparing: { tone: 'amber', icon: 'cube' },
  ready: { tone: 'violet', icon: 'bag-check' },
  out_for_delivery: { tone: 'blue', icon: 'bicycle' },
  delivered: { tone: 'green', icon: 'checkmark-done' },
  rejected: { tone: 'red', icon: 'close-circle' },
  cancelled: { tone: 'grey', icon: 'ban' },
};
