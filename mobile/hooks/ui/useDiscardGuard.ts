import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from './go-back';

export interface DiscardGuard {
  /** Spread on a DiscardDialog. */
  dialog: { visible: boolean; onConfirm: () => void; onCancel: () => void };
  /** Leaves with no question, as after a save. It goes back unless told how to navigate. */
  leave: (navigate?: () => void) => void;
}

/** Asks before any way out of the screen (button, swipe, Android's back) loses unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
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
      onCancel: () => setHeldAction(null),
      onConfirm: () => {
        setHeldAction(null);
        if (heldAction) setExit({ navigate: () => navigation.dispatch(heldAction) });
      },
    },
  };
}
