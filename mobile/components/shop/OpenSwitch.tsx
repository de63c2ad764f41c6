import { isSwitchOn } from '@warraq/domain/availability';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useEdits } from '../../hooks/useEdits';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Toggle } from '../ui/Toggle';

export function OpenSwitch(): ReactNode {
  const { t } = useLocale();
  const { queueSwitch } = useEdits();
  const isOn = isSwitchOn(useShop(), useNow());
  return (
    <Toggle
      label={t('shop.switch.label')}
      value={isOn}
      onChange={(isOpen) => queueSwitch({ isOpen })}
    />
  );
}
