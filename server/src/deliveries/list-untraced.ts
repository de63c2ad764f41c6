import type { Delivery } from '@warraq/domain/delivery';

import type { Database } from '../database/connect';
import { deliveryColumns } from './read-deliveries';

/** Support's work: goods that a driver took, on a booking that the company cannot find. */
export function listUntraced(db: Database): Promise<Delivery[]> {
  return db
    .selectFrom('deliveries')
    .select(deliveryColumns)
    .where('id', 'in', db.selectFrom('delivery_checks').select('deliveryId'))
    .where('bookingProblem', '=', 'untraced')
    .orderBy('seq')
    .execute();
}
