import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/**
 * True for a moment after mounting. A button that appears where the seller has just tapped waits
 * that long, or the second half of a double tap would press it.
 */
export function useJustAppeared(forMs = DOUBLE_TAP_MS): boolean {
  const [isNew, setIsNew] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), forMs);
    return () => clearTimeout(timer);
  }, [forMs]);

  return isNew;
}
