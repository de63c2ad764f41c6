import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import type { DiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useToastWhenSaved } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';

interface SettingsExit {
  /** Spread on a DiscardDialog, which asks before unsaved changes are lost. */
  dialog: DiscardGuard['dialog'];
  /** Goes back, and says Saved, or `news`, once the server has the shop's changes. */
  leaveSaved: (news?: string) => void;
}

export function useSettingsExit(hasChanges: boolean): SettingsExit {
  const { t } = useLocale();
  const { dialog, leave } = useDiscardGuard(hasChanges);
  const toastWhenSaved = useToastWhenSaved();

  return {
    dialog,
    leaveSaved: (news) => {
      toastWhenSaved(news ?? t('common.saved'), 'shop');
      leave();
    },
  };
}
