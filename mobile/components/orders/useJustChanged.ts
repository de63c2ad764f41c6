import { useDebounce } from 'use-debounce';

const LONGER_THAN_A_DOUBLE_TAP_MS = 800;

/**
 * True for a moment after the value changes. A button that takes another's place waits that long,
 * so that it never gets a tap that was meant for the last one.
 */
export function useJustChanged(value: string): boolean {
  const [settled] = useDebounce(value, LONGER_THAN_A_DOUBLE_TAP_MS);
  return settled !== value;
}
