import { recordOf, textField } from '@warraq/domain/fields';
import { lineChangesSchema } from '@warraq/domain/order-lines';
import { cancelRequestSchema, transitionSchema } from '@warraq/domain/order-moves';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { batched } from '../database/batched';
import { notFound } from '../http/errors';
import { forBackOffice, forCustomers } from '../http/guard';
import { ownId, parse, pathId } from '../http/input';
import type { OwnId } from '../http/input';
import { pagingSchema } from '../http/paging';
import { sendJson, sendJsonPage } from '../http/send-json';
import { cancelOrder } from './cancel-order';
import { listCancelRequests, setCancelRequest } from './cancel-requests';
import { changeLines } from './change-lines';
import { findOrdersJson, getTrackedOrder } from './get-order';
import { listOrders, ordersQuery } from './list-orders';
import { orderRequestSchema } from './order-request';
import { placeOrder } from './place-order';
import { transitionOrder } from './transition-order';

const backOfficeCancelSchema = recordOf({ note: textField('note') });

// Half the time of the default level, for a tenth more bytes.
const quickGzip = { compress: { zlibOptions: { level: 3 } } };

export function orderRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const findOrderJson = batched((wanted: readonly OwnId[]) => findOrdersJson(db, wanted));

  app.get('/orders', quickGzip, async ({ session, query }, reply) =>
    sendJsonPage(reply, await listOrders(db, session.shopId, parse(ordersQuery, query))),
  );

  app.get('/orders/:id', async (request, reply) => {
    const order = await findOrderJson(ownId(request));
    if (!order) throw notFound('order');
    return sendJson(reply, order);
  });

  app.post('/orders/:id/transition', (request) =>
    transitionOrder(context, ownId(request), parse(transitionSchema, request.body)),
  );

  app.patch('/orders/:id/items', (request) =>
    changeLines(context, ownId(request), parse(lineChangesSchema, request.body).lines),
  );

  app.put('/orders/:id/cancel-request', (request) =>
    setCancelRequest(context, ownId(request), parse(cancelRequestSchema, request.body)),
  );

  app.delete('/orders/:id/cancel-request', (request) =>
    setCancelRequest(context, ownId(request), null),
  );

  app.post('/customer/orders', forCustomers, ({ body, socket }) =>
    placeOrder(context, parse(orderRequestSchema, body), () => socket.destroyed),
  );

  app.get('/customer/orders/:id', forCustomers, (request) => getTrackedOrder(db, pathId(request)));

  app.post('/customer/orders/:id/cancel', forCustomers, (request) =>
    cancelOrder(context, pathId(request), { by: 'customer', note: null }),
  );

  app.get('/admin/cancel-requests', forBackOffice, (request) =>
    listCancelRequests(db, parse(pagingSchema, request.query)),
  );

  app.post('/admin/orders/:id/cancel', forBackOffice, (request) => {
    const { note } = parse(backOfficeCancelSchema, request.body);
    return cancelOrder(context, pathId(request), { by: 'platform', note });
  });
}
