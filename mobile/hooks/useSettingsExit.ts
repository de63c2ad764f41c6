import type { DialogProps } from '../components/ui/Dialog';
import { useToast } from '../contexts/toast';
import { useLocale } from '../i18n/useLocale';
import { useConnection } from './useConnection';
import { useDiscardGuard } from './useDiscardGuard';

interface SettingsExit {
  /** Spread on a Dialog, which asks before unsaved changes are lost. */
  dialog: DialogProps;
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
