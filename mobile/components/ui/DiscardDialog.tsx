import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Dialog } from './Dialog';
import type { DialogProps } from './Dialog';

/** Asks before typed text is thrown away. */
export function DiscardDialog(
  props: Pick<DialogProps, 'visible' | 'onConfirm' | 'onCancel'>,
): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      icon="create-outline"
      tone="red"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
