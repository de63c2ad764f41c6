import { canCancelDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';

import type { Context } from '../context';
import { conflict, Refusal } from '../http/errors';
import type { OwnId } from '../http/input';
import { askCourier } from './ask-courier';
import { getDelivery } from './read-deliveries';
import { ownReport, recordReports } from './record-reports';

/** The company decides, and the delivery follows its answer. A lost answer is made up for by the next check. */
async function askToCancel(context: Context, id: string): Promise<Delivery> {
  const booking = await askCourier(context, (courier) => courier.cancel(id));
  if (booking === 'unknown') {
    throw new Refusal(504, {
      code: 'cancel_unanswered',
      message: 'The delivery company did not answer, so the driver may still come.',
    });
  }
  const reports =
    booking === 'not_booked' ? [ownReport('cancelled', context.now())] : booking.events;
  return recordReports(context, id, reports, { sellerKnows: 'cancelled' });
}

export async function cancelDelivery(context: Context, which: OwnId): Promise<Delivery> {
  const known = await getDelivery(context.db, which);
  const delivery = canCancelDelivery(known) ? await askToCancel(context, known.id) : known;

  if (delivery.status === 'cancelled') return delivery;
  if (canCancelDelivery(delivery)) {
    throw new Refusal(502, {
      code: 'cancel_refused',
      message: 'The delivery company refused to cancel.',
    });
  }
  throw conflict('too_late_to_cancel', 'A delivery can be cancelled only before pickup.', delivery);
}
