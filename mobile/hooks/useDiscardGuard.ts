import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import type { DialogProps } from '../components/ui/Dialog';
import { useLocale } from '../i18n/useLocale';
import { useGoBack } from './useGoBack';

interface DiscardGuard {
  /** Spread on a Dialog. */
  dialog: DialogProps;
  /** Leaves with no question, as after a save. It goes back unless told how to navigate. */
  leave: (navigate?: () => void) => void;
}

/** Asks before any way out of the screen (button, swipe, Android's back) loses unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useLocale();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && !exit, ({ data }) => setHeldAction(data.action));

  // Navigating waits for the render that lowers the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    leave: (navigate) => setExit((earlier) => earlier ?? { navigate: navigate ?? goBack }),
    dialog: {
      visible: heldAction !== null,
      icon: 'create-outline',
      tone: 'red',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onCancel: () => setHeldAction(null),
      onConfirm: () => {
        setHeldAction(null);
        if (heldAction) setExit({ navigate: () => navigation.dispatch(heldAction) });
      },
    },
  };
}
