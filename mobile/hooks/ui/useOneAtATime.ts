import { useRef } from 'react';

/**
 * Starts the work unless the last is still under way: a second tap can land before the render
 * that disables its button. The work must show its own failure.
 */
export function useOneAtATime(): (work: () => Promise<unknown>) => void {
  const isUnderWay = useRef(false);

  function finish(): void {
    isUnderWay.current = false;
  }

  return (work) => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    work().then(finish, finish);
  };
}
