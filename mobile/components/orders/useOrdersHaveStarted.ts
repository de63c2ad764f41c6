import { awaitsApproval } from '@warraq/domain/shop';

import { useCounts } from '../../hooks/useCounts';
import { useShop } from '../../hooks/useShop';

/** False until approval. A shop that loses its approval still finishes the orders that it has. */
export function useOrdersHaveStarted(): boolean {
  const shop = useShop();
  const { newOrders, activeOrders } = useCounts();
  return !awaitsApproval(shop) || newOrders + activeOrders > 0;
}
