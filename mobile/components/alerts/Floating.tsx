import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { radii, shadows } from '../../theme/tokens';
import { Appear } from '../ui/Appear';

interface FloatingProps {
  /** What a screen reader says as it appears. */
  announcement: string;
  children: ReactNode;
}

export function Floating({ announcement, children }: FloatingProps): ReactNode {
  useAnnouncement(announcement);
  return (
    <Appear rise={-24} style={{ ...shadows.floating, borderRadius: radii.row }}>
      {children}
    </Appear>
  );
}
