import type { Order } from '@warraq/domain/order';
import { useDebounce } from 'use-debounce';

const LONGER_THAN_A_DOUBLE_TAP_MS = 800;

/**
 * True for a moment after the order's status changes, whoever changed it. The next button waits
 * that long, so that it never takes a tap that was meant for the last one.
 */
export function useJustMoved({ status }: Order): boolean {
  const [settledStatus] = useDebounce(status, LONGER_THAN_A_DOUBLE_TAP_MS);
  return settledStatus !== status;
}
