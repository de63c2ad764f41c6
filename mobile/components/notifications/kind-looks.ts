import type { NotificationKind } from '@warraq/domain/notification';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const kindLooks: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  new_order: { icon: 'receipt', tone: 'green' },
  order_cancelled: { icon: 'close-circle', tone: 'red' },
  delivery_update: { icon: 'bicycle', tone: 'blue' },
  admin_note: { icon: 'megaphone', tone: 'violet' },
  approval: { icon: 'storefront', tone: 'amber' },
};
