import { createContext, use } from 'react';

export const ClearHeightContext = createContext(Infinity);

/** The height that a tab has left between its banners and the tab bar. */
export function useClearHeight(): number {
  return use(ClearHeightContext);
}
