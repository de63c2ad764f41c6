import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';

interface AlertRoomProps {
  /** What a screen reader says as it appears. */
  announcement: string;
  children: ReactNode;
}

/** A banner's own room above every screen. */
export function AlertRoom({ announcement, children }: AlertRoomProps): ReactNode {
  useAnnouncement(announcement);
  return <View className="bg-surface px-2 py-1">{children}</View>;
}
