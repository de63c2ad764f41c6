import { createContext, use } from 'react';

export const ClearHeightContext = createContext(Infinity);

/** The height that a tab has left between its banners and whatever floats over it. */
export function useClearHeight(): number {
  return use(ClearHeightContext);
}
