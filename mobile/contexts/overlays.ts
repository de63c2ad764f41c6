import { createContext, use } from 'react';
import type { ReactNode } from 'react';

export interface Layer {
  content: ReactNode;
  /** False while the seller is on another screen, as after tapping a new order's banner. */
  isShown: boolean;
  onClose: () => void;
}

/** Adds or updates the layer with this id. Null removes it. */
export type SetLayer = (id: string, layer: Layer | null) => void;

export const OverlaysContext = createContext<SetLayer | null>(null);

export function useSetLayer(): SetLayer {
  const setLayer = use(OverlaysContext);
  if (!setLayer) throw new Error('An Overlay needs an OverlayHost above it.');
  return setLayer;
}
