import { check } from '@warraq/domain/check';
import type { Checker } from '@warraq/domain/check';
import { choiceField, recordOf } from '@warraq/domain/fields';

import { CourierUnreachable } from './courier';
import type { Courier } from './courier';
import { bookingSchema, eventSchema, quoteSchema } from './courier-messages';
import { hasValidSignature } from './courier-signature';

export interface HttpCourierSettings {
  url: string;
  apiKey: string;
  signingSecret: string;
  timeoutMs: number;
}

interface Answer {
  status: number;
  body: unknown;
}

/** The two ways in which the company says no, and the status that comes with each. */
const refusalStatuses = { refused: 422, not_booked: 404 };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A no needs its code as well as its status: a proxy's bare 404 must not read as "not booked". */
function readAnswer<Value, Refusal extends keyof typeof refusalStatuses>(
  { status, body }: Answer,
  schema: Checker<Value>,
  refusal: Refusal,
): Value | Refusal {
  if (status === 200 || status === 201) {
    const checked = check(schema, body);
    if (checked.ok) return checked.value;
  }
  if (status === refusalStatuses[refusal]) {
    if (check(recordOf({ code: choiceField([refusal]) }), body).ok) return refusal;
  }
  throw new CourierUnreachable(`The delivery company's ${status} answer could not be used`);
}

/** Speaks the protocol in docs/delivery-protocol.md. */
export function createHttpCourier(settings: HttpCourierSettings): Courier {
  const baseUrl = settings.url.replace(/\/$/, '');

  async function send(method: string, path: string, body?: object): Promise<Answer> {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          authorization: `Bearer ${settings.apiKey}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      return { status: response.status, body: parseJson(await response.text()) };
    } catch (cause) {
      throw new CourierUnreachable('The delivery company did not answer', { cause });
    }
  }

  return {
    async quote(trip) {
      const answer = await send('POST', '/quotes', trip);
      return readAnswer(answer, quoteSchema, 'refused');
    },
    async book(reference, request) {
      const answer = await send('PUT', `/bookings/${reference}`, request);
      return readAnswer(answer, bookingSchema, 'refused');
    },
    async lookUp(reference) {
      const answer = await send('GET', `/bookings/${reference}`);
      return readAnswer(answer, bookingSchema, 'not_booked');
    },
    async cancel(reference) {
      const answer = await send('POST', `/bookings/${reference}/cancel`);
      return readAnswer(answer, bookingSchema, 'not_booked');
    },
    readEvent(incoming, now) {
      if (!hasValidSignature(settings.signingSecret, incoming, now)) return 'bad_signature';
      return check(eventSchema, parseJson(incoming.rawBody));
    },
  };
}
