import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say a message as it appears. Live regions exist only on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
