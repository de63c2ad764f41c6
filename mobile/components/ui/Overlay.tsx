import { usePathname } from 'expo-router';
import { useId, useLayoutEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useSetLayer } from '../../contexts/overlays';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';

interface OverlayProps {
  /** What a screen reader says as it opens. */
  title: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen that opened it, for as long as it is mounted. The OverlayHost draws the
 * children, so they get the app's contexts and not the screen's.
 */
export function Overlay({ title, onClose, children }: OverlayProps): null {
  const id = useId();
  const setLayer = useSetLayer();
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  const isShown = pathname === openedOn;
  useAnnouncement(isShown ? title : null);

  // Whether it comes or goes, the input in use ends up out of sight.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [isShown]);

  useLayoutEffect(() => {
    setLayer(id, { content: children, isShown, onClose });
  }, [children, id, isShown, onClose, setLayer]);

  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}
