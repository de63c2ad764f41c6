import { isRequestError } from '../../services/api/request-error';

/** A driver's delivery, or an order that the seller is delivering. */
export interface Obstacle {
  kind: 'delivery' | 'order';
  id: string;
}

/** What must end before the account can be deleted, if that is why the server refused. */
export function obstacleIn(error: unknown): Obstacle | null {
  if (!isRequestError<{ id: string }>(error) || !error.current) return null;
  if (error.code === 'delivery_active') return { kind: 'delivery', id: error.current.id };
  if (error.code === 'own_delivery_active') return { kind: 'order', id: error.current.id };
  return null;
}
