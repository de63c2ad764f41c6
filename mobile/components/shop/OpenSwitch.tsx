import { isSwitchOn } from '@warraq/domain/availability';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useEdits } from '../../hooks/useEdits';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Toggle } from '../ui/Toggle';
import { switchLabel } from './open-state';

export function OpenSwitch(): ReactNode {
  const { t } = useLocale();
  const { queueSwitch } = useEdits();
  const shop = useShop();
  const isOn = isSwitchOn(shop, useNow());
  return (
    <Toggle
      label={t(switchLabel(shop))}
      muted={shop.status !== 'approved'}
      value={isOn}
      onChange={(isOpen) => queueSwitch({ isOpen })}
    />
  );
}
