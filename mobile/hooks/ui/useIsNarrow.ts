import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 360;

/** Whether the screen is so narrow, as when its display is zoomed, that icons should give way to words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < USUAL_WIDTH;
}
