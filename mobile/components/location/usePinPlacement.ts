import type { Pin } from '@warraq/domain/pin';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services';
import type { Fix } from '../../device/device';

type Locating = 'idle' | 'searching' | 'rough' | 'denied' | 'unavailable';

interface PinPlacement {
  /** Where the map was last sent. */
  focus: Pin;
  /** Where the seller has put the pin, or null until they have. */
  placed: Pin | null;
  locating: Locating;
  moveByHand: (pin: Pin) => void;
  locate: () => Promise<void>;
}

export function usePinPlacement(start: Pin): PinPlacement {
  const { device } = useServices();
  const [focus, setFocus] = useState(start);
  const [placed, setPlaced] = useState<Pin | null>(null);
  const [locating, setLocating] = useState<Locating>('idle');
  const wantsFix = useRef(false);

  function moveByHand(pin: Pin): void {
    // A fix that comes after this must not undo it.
    wantsFix.current = false;
    setLocating('idle');
    setPlaced(pin);
  }

  async function locate(): Promise<void> {
    wantsFix.current = true;
    setLocating('searching');
    takeFix(await device.maps.locate());
  }

  function takeFix(fix: Fix | 'denied' | 'unavailable'): void {
    if (!wantsFix.current) return;
    if (typeof fix === 'string') {
      setLocating(fix);
      return;
    }
    const { isRough, ...pin } = fix;
    setLocating(isRough ? 'rough' : 'idle');
    setFocus(pin);
    setPlaced(isRough ? null : pin);
  }

  return { focus, placed, locating, moveByHand, locate };
}
