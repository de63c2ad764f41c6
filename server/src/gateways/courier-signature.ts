import { createHmac, timingSafeEqual } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

import type { IncomingEvent } from './courier';

const TIMESTAMP_HEADER = 'x-courier-timestamp';
const SIGNATURE_HEADER = 'x-courier-signature';
const TOLERANCE_SECONDS = 5 * 60;

function digest(secret: string, timestamp: string, rawBody: string): Buffer {
  return createHmac('sha256', secret).update(`${timestamp}.${rawBody}`).digest();
}

export function signatureHeaders(
  secret: string,
  rawBody: string,
  now: Date,
): Record<string, string> {
  const timestamp = String(getUnixTime(now));
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: digest(secret, timestamp, rawBody).toString('hex'),
  };
}

export function hasValidSignature(
  secret: string,
  { headers, rawBody }: IncomingEvent,
  now: Date,
): boolean {
  const timestamp = headers[TIMESTAMP_HEADER];
  const signature = headers[SIGNATURE_HEADER];
  if (typeof timestamp !== 'string' || typeof signature !== 'string') return false;

  const isFresh = Math.abs(getUnixTime(now) - Number(timestamp)) <= TOLERANCE_SECONDS;
  const given = Buffer.from(signature, 'hex');
  const expected = digest(secret, timestamp, rawBody);
  return isFresh && given.length === expected.length && timingSafeEqual(given, expected);
}
