import { isSwitchOn } from '@warraq/domain/availability';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useConnection } from '../../hooks/useEdits';
import { useShop, useSwitchWaiting } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { PauseSheet } from './PauseSheet';

/** While the shop is paused, says whether customers know it, and offers an end to the pause. */
export function PauseNotice(): ReactNode {
  const shop = useShop();
  const now = useNow();
  return isSwitchOn(shop, now) ? null : <PausedBanner hasEnd={shop.pausedUntil !== null} />;
}

function PausedBanner({ hasEnd }: { hasEnd: boolean }): ReactNode {
  const { t } = useLocale();
  const { offline } = useConnection();
  const isUnsent = useSwitchWaiting();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Banner
        tone={isUnsent && offline ? 'red' : 'amber'}
        icon={isUnsent ? 'cloud-upload-outline' : 'pause-circle-outline'}
        title={t(isUnsent ? 'shop.pause.unsent' : 'shop.pause.title')}
        action={{
          label: t(hasEnd ? 'shop.pause.change' : 'shop.pause.choose'),
          onPress: () => setChoosing(true),
        }}
      />
      {choosing && <PauseSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
