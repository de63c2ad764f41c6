import type { Order } from '@warraq/domain/order';
import { canMove, isAlreadyMoved } from '@warraq/domain/order-moves';
import type { Transition } from '@warraq/domain/order-moves';

import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useMoveOrderOnline } from '../../hooks/useOrders';
import { lightTap } from '../ui/haptics';

export interface OrderMover {
  /** Does nothing while another move is under way. */
  move: (transition: Transition) => void;
  /** For a form, which shows the failure itself. */
  submit: (transition: Transition) => Promise<void>;
  isMoving: boolean;
  /** Why the last move failed, for as long as it can be tried again. */
  error: Error | null;
  /** Whether the last move failed because someone else had made the order what it is now. */
  wasOvertaken: boolean;
  /** Forgets how the last move ended. */
  reset: () => void;
}

export function useOrderMover(order: Order): OrderMover {
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending, isSuccess, data, error, variables, reset } = useMoveOrderOnline(
    order.id,
  );

  async function submit(transition: Transition): Promise<void> {
    if (isAlreadyMoved(await mutateAsync(transition), transition.to)) lightTap();
  }

  return {
    move: (transition) => oneAtATime(() => submit(transition)),
    submit,
    isMoving: isPending,
    error: error && canMove(order, 'seller', variables.to) ? error : null,
    wasOvertaken:
      isSuccess && data.revision === order.revision && !isAlreadyMoved(data, variables.to),
    reset,
  };
}
