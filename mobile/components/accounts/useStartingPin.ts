import { isInIraq } from '@warraq/domain/pin';
import type { Pin } from '@warraq/domain/pin';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services';

export interface StartingPin {
  /** What put the pin where it is. */
  source: 'searching' | 'device' | 'rough' | 'baghdad' | 'seller';
  /** Looks for the phone's location, the first time that it is called. */
  find: () => Promise<void>;
  /** From now on a late fix leaves the pin alone. */
  markPlaced: () => void;
}

export function useStartingPin(movePin: (pin: Pin) => void): StartingPin {
  const { device } = useServices();
  const [source, setSource] = useState<StartingPin['source']>('searching');
  const asked = useRef(false);
  const placed = useRef(false);

  async function find(): Promise<void> {
    if (asked.current) return;
    asked.current = true;
    const fix = await device.maps.locate();
    if (placed.current) return;

    if (typeof fix === 'string' || !isInIraq(fix)) {
      setSource('baghdad');
      return;
    }
    movePin(fix);
    setSource(fix.isRough ? 'rough' : 'device');
  }

  function markPlaced(): void {
    placed.current = true;
    setSource('seller');
  }

  return { source, find, markPlaced };
}
