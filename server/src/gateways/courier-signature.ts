import { createHmac, timingSafeEqual } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

import type { IncomingEvent } from './courier';

const TOLERANCE_SECONDS = 5 * 60;

export function hasValidSignature(
  secret: string,
  { headers, rawBody }: IncomingEvent,
  now: Date,
): boolean {
  const timestamp = headers['x-courier-timestamp'];
  const signature = headers['x-courier-signature'];
  if (typeof timestamp !== 'string' || typeof signature !== 'string') return false;

  const isFresh = Math.abs(getUnixTime(now) - Number(timestamp)) <= TOLERANCE_SECONDS;
  const given = Buffer.from(signature, 'hex');
  const expected = createHmac('sha256', secret).update(`${timestamp}.${rawBody}`).digest();
  return isFresh && given.length === expected.length && timingSafeEqual(given, expected);
}
