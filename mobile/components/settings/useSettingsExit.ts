import { useToast } from '../../contexts/toast';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import type { DiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useConnection } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';

interface SettingsExit {
  /** Spread on a DiscardDialog, which asks before unsaved changes are lost. */
  dialog: DiscardGuard['dialog'];
  /** Goes back, saying that the changes are saved unless there is other news. */
  leaveSaved: (news?: string) => void;
}

export function useSettingsExit(hasChanges: boolean): SettingsExit {
  const { t } = useLocale();
  const { offline } = useConnection();
  const { dialog, leave } = useDiscardGuard(hasChanges);
  const toast = useToast();
  const saved = t(offline ? 'settings.savedOffline' : 'common.saved');

  return {
    dialog,
    leaveSaved: (news) => {
      toast(news ?? saved, 'success');
      leave();
    },
  };
}
