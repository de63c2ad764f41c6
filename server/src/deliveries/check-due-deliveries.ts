import { canCancelDelivery } from '@warraq/domain/delivery';

import type { Context } from '../context';
import { askCourier } from './ask-courier';
import { claimChecks, countNotFound } from './check-schedule';
import type { DueCheck } from './check-schedule';
import { ownReport, recordReports } from './record-reports';

const CHECKS_AT_ONCE = 20;
const ROUNDS_PER_RUN = 10;
/** A company may mislay a booking that it confirmed for a few minutes, as during a failover. */
const DOUBTED_NOT_BOOKED_ANSWERS = 2;

/** Resolves to whether the company answered. */
async function checkDelivery(context: Context, check: DueCheck): Promise<boolean> {
  const { id } = check;
  const believesNotBooked = check.confirming || check.timesNotFound >= DOUBTED_NOT_BOOKED_ANSWERS;
  const canEnd = believesNotBooked && canCancelDelivery(check);
  const booking = await askCourier(context, async (courier) => {
    const found = await courier.lookUp(id);
    // The booking may yet turn up. Cancelling closes the reference, so it can send nobody.
    return found === 'not_booked' && canEnd ? courier.cancel(id) : found;
  });
  if (booking === 'unknown') return false;

  if (booking !== 'not_booked') {
    await recordReports(context, id, booking.events);
  } else if (believesNotBooked) {
    // After pickup a driver has the goods, and only support can find out how the trip ended.
    const ending = canEnd ? [ownReport('failed', context.now())] : [];
    await recordReports(context, id, ending, { bookingProblem: 'untraced' });
  } else {
    context.log.warn({ deliveryId: id }, 'the delivery company cannot find a booking');
    await countNotFound(context.db, id, context.now());
  }
  return true;
}

/** Settles the bookings whose outcome is unknown, and asks after the deliveries that have gone quiet. */
export async function checkDueDeliveries(context: Context): Promise<void> {
  for (let round = 0; round < ROUNDS_PER_RUN; round++) {
    const due = await claimChecks(context.db, context.now(), CHECKS_AT_ONCE);
    const answered = await Promise.all(due.map((check) => checkDelivery(context, check)));
    if (due.length < CHECKS_AT_ONCE || answered.includes(false)) return;
  }
}
