import type { ReactNode } from 'react';

import { useUnsavedEdits } from '../../hooks/useEdits';
import { useSession } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useLocale();
  const { signOut } = useSession();
  const waiting = useUnsavedEdits('waiting');
  const refused = useUnsavedEdits('refused');
  const unsaved = waiting.length + refused.length;
  const losesEdits = unsaved > 0;

  return (
    <Dialog
      icon="log-out-outline"
      tone={losesEdits ? 'red' : 'green'}
      title={t('profile.signOut.question')}
      message={t('profile.signOut.message')}
      confirmLabel={t(losesEdits ? 'profile.signOut.confirmLoss' : 'profile.signOut.confirm')}
      cancelLabel={t('profile.signOut.stay')}
      onConfirm={() => void signOut()}
      onCancel={onCancel}
    >
      {losesEdits && (
        <Banner
          tone="amber"
          icon="cloud-upload-outline"
          title={t('profile.signOut.unsent', { count: unsaved })}
          message={t('profile.signOut.unsentAdvice')}
        />
      )}
    </Dialog>
  );
}
