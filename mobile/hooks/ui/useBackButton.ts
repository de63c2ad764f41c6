import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, Android's back button calls it and does not leave the screen. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
