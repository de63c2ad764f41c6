import type { Context } from '../context';
import { CourierUnreachable } from '../gateways/courier';
import type { Courier } from '../gateways/courier';

/** Calls the company where getting no answer is one more outcome to handle. */
export async function askCourier<Answer>(
  { courier, log }: Context,
  call: (courier: Courier) => Promise<Answer>,
): Promise<Answer | 'unknown'> {
  try {
    return await call(courier);
  } catch (error) {
    if (!(error instanceof CourierUnreachable)) throw error;
    log.warn({ err: error }, 'courier_unreachable');
    return 'unknown';
  }
}
