import type { Trip } from '@warraq/server/gateways/courier';

const BASE_FEE = 2_000;
const FEE_PER_KILOMETRE = 250;
const KILOMETRES_PER_DEGREE = 111;

/** By the straight line between the two stops, which makes 2,000 to 5,000 dinars within Baghdad. */
export function feeByDistance({ pickup, dropoff }: Trip): number {
  const northwards = dropoff.lat - pickup.lat;
  const eastwards = (dropoff.lng - pickup.lng) * Math.cos((pickup.lat * Math.PI) / 180);
  const kilometres = Math.hypot(northwards, eastwards) * KILOMETRES_PER_DEGREE;
  return BASE_FEE + Math.floor(kilometres) * FEE_PER_KILOMETRE;
}
