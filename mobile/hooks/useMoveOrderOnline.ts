import { useMutation } from '@tanstack/react-query';
import type { Order } from '@warraq/domain/order';
import { canMove, isAlreadyMoved } from '@warraq/domain/order-moves';
import type { Transition } from '@warraq/domain/order-moves';

import { lightTap } from '../components/ui/haptics';
import { useServices } from '../contexts/services';
import { moveOrder } from '../services/api/orders';
import { isRequestError } from '../services/api/request-error';
import { storeReply } from '../services/query-client';
import { queryKeys } from '../services/query-keys';
import { useOneAtATime } from './useOneAtATime';

export interface OrderMover {
  /** Does nothing while another move is under way. */
  move: (transition: Transition) => void;
  /** For a form, which shows the failure itself. */
  submit: (transition: Transition) => Promise<Order>;
  isMoving: boolean;
  /** Why the last move failed, for as long as it can be tried again. */
  error: Error | null;
  /** Whether the last move failed because someone else had made the order what it is now. */
  wasOvertaken: boolean;
  /** Forgets how the last move ended. */
  reset: () => void;
}

function latestOrderIn(error: unknown): Order {
  if (isRequestError<Order>(error) && error.status === 409 && error.current) return error.current;
  throw error;
}

export function useMoveOrderOnline(order: Order): OrderMover {
  const { http, queryClient } = useServices();
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending, isSuccess, data, error, variables, reset } = useMutation({
    mutationFn: (transition: Transition) =>
      moveOrder(http, order.id, transition).catch(latestOrderIn),
    onSuccess: (latest, { to }) => {
      if (isAlreadyMoved(latest, to)) lightTap();
      return storeReply(queryClient, queryKeys.order(order.id), latest);
    },
  });

  return {
    move: (transition) => oneAtATime(() => mutateAsync(transition)),
    submit: mutateAsync,
    isMoving: isPending,
    error: error && canMove(order, 'seller', variables.to) ? error : null,
    wasOvertaken:
      isSuccess && data.updatedAt === order.updatedAt && !isAlreadyMoved(data, variables.to),
    reset,
  };
}
