import { baghdadDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import { isDay } from '@warraq/domain/cash';
import { paymentSchema } from '@warraq/domain/cash-balance';
import { field, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { invalid } from '../http/errors';
import { ownId, parse } from '../http/input';
import { onlyPage } from '../http/paging';
import { recordPayment, removePayment } from './payments';
import { balanceQuery, readBalance, readStatement } from './read-balance';
import { readCashDay, readCashWeek } from './read-cash';

const dayField = field(isDay, 'invalid');
const dayQuery = recordOf({ day: dayField.nullable().optional() });
const periodQuery = recordOf({ from: dayField, to: dayField });

export function cashRoutes(app: FastifyInstance, context: Context): void {
  const { db, now } = context;

  function dayOf(request: FastifyRequest): BaghdadDay {
    return parse(dayQuery, request.query).day ?? baghdadDay(now());
  }

  app.get('/cash', (request) => readCashDay(db, request.session.shopId, dayOf(request)));

  app.get('/cash/week', async (request) =>
    onlyPage(await readCashWeek(db, request.session.shopId, dayOf(request))),
  );

  app.get('/cash/balance', (request) =>
    readBalance(db, request.session.shopId, parse(balanceQuery, request.query)),
  );

  app.get('/cash/statement', (request) => {
    const period = parse(periodQuery, request.query);
    if (period.to < period.from) throw invalid({ to: 'invalid' });
    return readStatement(db, request.session.shopId, period);
  });

  app.put('/cash/payments/:id', (request) =>
    recordPayment(context, ownId(request), parse(paymentSchema, request.body)),
  );

  app.delete('/cash/payments/:id', async (request, reply) => {
    await removePayment(db, ownId(request));
    return reply.status(204).send();
  });
}
