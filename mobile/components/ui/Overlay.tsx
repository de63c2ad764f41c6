import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

import { ThemeRoot } from './ThemeRoot';

interface OverlayProps {
  /** Android's back button was pressed. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole screen while it is mounted. Its content animates itself, because iOS
 * drops a modal that opens while the system is still animating another away.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeRoot>{children}</ThemeRoot>
    </Modal>
  );
}
