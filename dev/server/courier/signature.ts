import { createHmac } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';

/** Signs an event as docs/delivery-protocol.md asks of the company. */
export function signatureHeaders(secret: string, body: string, now: Date): Record<string, string> {
  const timestamp = String(getUnixTime(now));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return { 'x-courier-timestamp': timestamp, 'x-courier-signature': signature };
}
