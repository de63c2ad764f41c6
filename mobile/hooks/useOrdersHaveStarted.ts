import { useCounts } from './useCounts';
import { useShop } from './useShop';

/** False until approval. A shop that loses its approval still finishes the orders that it has. */
export function useOrdersHaveStarted(): boolean {
  const { status } = useShop();
  const { newOrders, activeOrders } = useCounts();
  return status === 'approved' || status === 'suspended' || newOrders + activeOrders > 0;
}
