import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Divider } from './Divider';
import { SettingsRow } from './SettingsRow';

/** For a RowGroup. Spread `useSlip` on it. */
export function SlipRows({ print, share }: { print: () => void; share: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <SettingsRow
        icon="print-outline"
        tone="blue"
        title={t('orders.slip.print')}
        subtitle={t('orders.slip.printHint')}
        onPress={print}
      />
      <Divider />
      <SettingsRow
        icon="share-social-outline"
        tone="green"
        title={t('orders.slip.share')}
        subtitle={t('orders.slip.shareHint')}
        onPress={share}
      />
    </>
  );
}
