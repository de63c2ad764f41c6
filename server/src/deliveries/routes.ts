import { quoteRequestSchema } from '@warraq/domain/delivery-request';
import { idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forAnyone, forBackOffice } from '../http/guard';
import { ownId, parse, pathId } from '../http/input';
import { onlyPage } from '../http/paging';
import { bookDelivery } from './book-delivery';
import { cancelDelivery } from './cancel-delivery';
import { listUntraced } from './list-untraced';
import { quoteDelivery } from './quote-delivery';
import { deliveriesQuery, getDelivery, listDeliveries } from './read-deliveries';
import { receiveEvent } from './receive-event';
import { resolutionSchema, resolveDelivery } from './resolve-delivery';
import { customersQuery, suggestCustomers } from './suggest-customers';
import { withdrawQuote } from './withdraw-quote';

const quoteIdSchema = recordOf({ quoteId: idField });

/** In a scope of its own, where JSON stays text: the signature covers the body as it was sent. */
function addEventRoute(app: FastifyInstance, context: Context): void {
  void app.register((scope, _options, done) => {
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      (_request, text, parsed) => parsed(null, text),
    );
    scope.post('/courier/events', forAnyone, async ({ headers, body }, reply) => {
      await receiveEvent(context, { headers, rawBody: typeof body === 'string' ? body : '' });
      return reply.status(204).send();
    });
    done();
  });
}

export function deliveryRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.post('/deliveries/quote', (request) =>
    quoteDelivery(context, request.session.shopId, parse(quoteRequestSchema, request.body)),
  );

  app.post('/deliveries', (request) =>
    bookDelivery(context, request.session.shopId, parse(quoteIdSchema, request.body).quoteId),
  );

  app.post('/deliveries/withdraw-quote', (request) =>
    withdrawQuote(context, request.session.shopId, parse(quoteIdSchema, request.body).quoteId),
  );

  app.get('/deliveries/customers', async (request) => {
    const { phone } = parse(customersQuery, request.query);
    return onlyPage(await suggestCustomers(db, request.session.shopId, phone));
  });

  app.get('/deliveries', (request) =>
    listDeliveries(db, request.session.shopId, parse(deliveriesQuery, request.query)),
  );

  app.get('/deliveries/:id', (request) => getDelivery(db, ownId(request)));

  app.post('/deliveries/:id/cancel', (request) => cancelDelivery(context, ownId(request)));

  app.get('/admin/untraced-deliveries', forBackOffice, async () =>
    onlyPage(await listUntraced(db)),
  );

  app.post('/admin/deliveries/:id/resolve', forBackOffice, (request) =>
    resolveDelivery(context, pathId(request), parse(resolutionSchema, request.body)),
  );

  addEventRoute(app, context);
}
