import { createContext, use } from 'react';

export const BottomClearanceContext = createContext(0);

/** The padding with which scrolling content ends clear of whatever floats over its screen. */
export function useBottomClearance(): number {
  return use(BottomClearanceContext);
}
