import type { Context } from '../context';
import { askCourier } from './ask-courier';
import { claimChecks } from './check-schedule';
import type { DueCheck } from './check-schedule';
import { ownReport, recordReports } from './record-reports';

const CHECKS_AT_ONCE = 20;
const ROUNDS_PER_RUN = 10;

/** Resolves to whether the company answered. */
async function checkDelivery(context: Context, { id, confirming }: DueCheck): Promise<boolean> {
  const booking = await askCourier(context, async (courier) => {
    const found = await courier.lookUp(id);
    // Our request may still be on its way. Cancelling closes the reference, so it can book nobody.
    return found === 'not_booked' && confirming ? courier.cancel(id) : found;
  });
  if (booking === 'unknown') return false;

  if (booking !== 'not_booked') await recordReports(context, id, booking.events);
  else if (confirming) await recordReports(context, id, [ownReport('failed', context.now())]);
  else context.log.warn({ deliveryId: id }, 'the delivery company has lost a booking');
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
