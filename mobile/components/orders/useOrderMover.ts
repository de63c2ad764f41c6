import type { Order } from '@warraq/domain/order';
import { canMove } from '@warraq/domain/order-moves';
import type { Transition } from '@warraq/domain/order-moves';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useMoveOrderOnline, useSentMoves } from '../../hooks/useOrders';
import { lightTap } from '../ui/haptics';

export interface OrderMover {
  /** Does nothing while another move is under way. */
  move: (transition: Transition, onFailure?: (error: unknown) => void) => void;
  /** For a form, which shows the failure itself. */
  submit: (transition: Transition) => Promise<void>;
  isMoving: boolean;
  /** Why the last move failed, for as long as it can be tried again. */
  error: Error | null;
  /** Forgets that failure. */
  reset: () => void;
}

export function useOrderMover(order: Order): OrderMover {
  const { device } = useServices();
  const oneAtATime = useOneAtATime();
  const sent = useSentMoves(order.id);
  const { mutateAsync, error, variables, reset } = useMoveOrderOnline(order.id);

  async function submit(transition: Transition): Promise<void> {
    // A second try keeps the first one's id, since the first may have reached the server.
    const firstTry = sent.find((move) => move.variables?.to === transition.to);
    await mutateAsync({ ...transition, moveId: firstTry?.variables?.moveId ?? device.newId() });
    lightTap();
  }

  return {
    move: (transition, onFailure) => oneAtATime(() => submit(transition).catch(onFailure)),
    submit,
    isMoving: sent[0]?.status === 'pending',
    error: error && canMove(order, 'seller', variables.to) ? error : null,
    reset,
  };
}
