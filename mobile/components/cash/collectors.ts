import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

/** Who took the customer's cash. */
export type Collector = 'seller' | 'drivers';

/** A figure and the rows behind it share a look. */
export const collectorLooks: Record<Collector, { icon: IconName; tone: Tone }> = {
  seller: { icon: 'wallet-outline', tone: 'green' },
  drivers: { icon: 'bicycle-outline', tone: 'blue' },
};
