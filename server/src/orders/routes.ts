import { recordOf, textField } from '@warraq/domain/fields';
import { transitionSchema } from '@warraq/domain/order-moves';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forBackOffice, forCustomers } from '../http/guard';
import { ownId, parse, pathId } from '../http/input';
import { cancelOrder } from './cancel-order';
import { getOrder, getTrackedOrder } from './get-order';
import { listOrders, ordersQuery } from './list-orders';
import { orderRequestSchema } from './order-request';
import { placeOrder } from './place-order';
import { transitionOrder } from './transition-order';

const backOfficeCancelSchema = recordOf({ note: textField('note') });

export function orderRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/orders', (request) =>
    listOrders(db, request.session.shopId, parse(ordersQuery, request.query)),
  );

  app.get('/orders/:id', (request) => getOrder(db, ownId(request)));

  app.post('/orders/:id/transition', (request) =>
    transitionOrder(context, ownId(request), parse(transitionSchema, request.body)),
  );

  app.post('/customer/orders', forCustomers, (request) =>
    placeOrder(context, parse(orderRequestSchema, request.body)),
  );

  app.get('/customer/orders/:id', forCustomers, (request) => getTrackedOrder(db, pathId(request)));

  app.post('/customer/orders/:id/cancel', forCustomers, (request) =>
    cancelOrder(context, pathId(request), { by: 'customer', note: null }),
  );

  app.post('/admin/orders/:id/cancel', forBackOffice, (request) => {
    const { note } = parse(backOfficeCancelSchema, request.body);
    return cancelOrder(context, pathId(request), { by: 'platform', note });
  });
}
