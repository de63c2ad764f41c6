import type { ReactNode } from 'react';

import { useDiskProblem } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { AlertRoom } from './AlertRoom';

export function DiskProblemAlert(): ReactNode {
  const { t } = useLocale();
  const { problem, dismiss } = useDiskProblem();
  if (!problem) return null;

  const title = t(`alerts.disk.${problem}.title`);
  return (
    <AlertRoom announcement={title}>
      <Banner
        tone="red"
        icon="warning"
        title={title}
        message={t(`alerts.disk.${problem}.message`)}
        onDismiss={dismiss}
      />
    </AlertRoom>
  );
}
