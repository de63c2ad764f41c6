import { awaitsApproval } from '@warraq/domain/shop';

import { useCounts } from '../../../hooks/useCounts';
import { useDoneOrders } from '../../../hooks/useOrders';
import { useShop } from '../../../hooks/useShop';

/** False until approval. A shop that loses its approval keeps the orders that it has had. */
export function useOrdersHaveStarted(): boolean {
  const isUnapproved = awaitsApproval(useShop());
  const { newOrders, activeOrders } = useCounts();
  const doneOrders = useDoneOrders({ enabled: isUnapproved }).items?.length ?? 0;
  return !isUnapproved || newOrders + activeOrders + doneOrders > 0;
}
