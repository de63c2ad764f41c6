import type { BookingRequest, CourierEvent, Trip } from '@warraq/server/gateways/courier';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Company } from './company';

interface ByReference {
  Params: { reference: string };
}

function refuse(reply: FastifyReply): FastifyReply {
  return reply.code(422).send({ code: 'refused' });
}

function sendBooking(reply: FastifyReply, events: CourierEvent[] | 'not_booked'): FastifyReply {
  return events === 'not_booked' ? reply.code(404).send({ code: events }) : reply.send({ events });
}

/** Leaves the connection open until the caller gives up. */
function neverAnswer(reply: FastifyReply): FastifyReply {
  return reply.hijack();
}

/** The company's side of docs/delivery-protocol.md. */
export function addProtocolRoutes(app: FastifyInstance, company: Company, apiKey: string): void {
  app.addHook('preHandler', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
    if (company.mode === 'timeout') return neverAnswer(reply);
  });

  app.post<{ Body: Trip }>('/quotes', async ({ body }, reply) => {
    const quote = company.quote(body);
    return quote === 'refused' ? refuse(reply) : reply.send(quote);
  });

  app.put<ByReference & { Body: BookingRequest }>(
    '/bookings/:reference',
    async ({ params, body }, reply) => {
      const events = company.book(params.reference, body);
      if (company.mode === 'book_then_timeout') return neverAnswer(reply);
      return events === 'refused' ? refuse(reply) : sendBooking(reply, events);
    },
  );

  app.get<ByReference>('/bookings/:reference', async ({ params }, reply) =>
    sendBooking(reply, company.lookUp(params.reference)),
  );

  app.post<ByReference>('/bookings/:reference/cancel', async ({ params }, reply) =>
    sendBooking(reply, company.cancel(params.reference)),
  );
}
