import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlaysContext } from '../../contexts/overlays';
import type { Layer, SetLayer } from '../../contexts/overlays';
import { useBackButton } from '../../hooks/ui/useBackButton';

/**
 * Draws sheets, dialogs and the pin picker over its children, the latest on top. They are not
 * native modals: one of those would hide the new-order banner, and iOS can lose one, or leave it
 * stuck, when two open or close together.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const top = [...layers.values()].filter(({ isShown }) => isShown).at(-1);
  useBackButton(top?.onClose);

  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers((current) => {
      const next = new Map(current);
      if (layer) next.set(id, layer);
      else next.delete(id);
      return next;
    });
  }, []);

  // A collapsable view would move its children to another native parent each time it is hidden.
  return (
    <OverlaysContext value={setLayer}>
      <View collapsable={false} aria-hidden={top !== undefined} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={layer !== top}
          onAccessibilityEscape={layer.onClose}
          pointerEvents={layer.isShown ? 'auto' : 'none'}
          className={`absolute inset-0 ${layer.isShown ? '' : 'opacity-0'}`}
        >
          {layer.content}
        </View>
      ))}
    </OverlaysContext>
  );
}
