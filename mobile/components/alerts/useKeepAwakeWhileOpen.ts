import { availabilityOf } from '@warraq/domain/availability';
import { useEffect } from 'react';

import { useServices } from '../../contexts/services';
import { useNow } from '../../hooks/ui/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useShop } from '../../hooks/useShop';

/** A sleeping phone cannot ring, so the screen stays on while the shop takes orders. */
export function useKeepAwakeWhileOpen(): void {
  const { device } = useServices();
  const { keepAwake } = usePreferences();
  const shop = useShop();
  const now = useNow();
  const staysAwake = keepAwake && availabilityOf(shop, now).state === 'open';

  useEffect(() => (staysAwake ? device.keepAwake() : undefined), [device, staysAwake]);
}
