import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HEIGHT = 66;

/** Where the floating tab bar lies, measured from the foot of the screen. */
export function useTabBarFrame(): { bottom: number; height: number; top: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom, 8) + 4;
  return { bottom, height: HEIGHT, top: bottom + HEIGHT };
}
