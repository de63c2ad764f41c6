import { baghdadDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import { field, recordOf } from '@warraq/domain/fields';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { parse } from '../http/input';
import { onlyPage } from '../http/paging';
import { readCashDay, readCashWeek } from './read-cash';

function isDay(value: unknown): value is BaghdadDay {
  return typeof value === 'string' && /^2\d{3}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

const dayQuery = recordOf({ day: field(isDay, 'invalid').nullable().optional() });

export function cashRoutes(app: FastifyInstance, { db, now }: Context): void {
  function dayOf(request: FastifyRequest): BaghdadDay {
    return parse(dayQuery, request.query).day ?? baghdadDay(now());
  }

  app.get('/cash', (request) => readCashDay(db, request.session.shopId, dayOf(request)));

  app.get('/cash/week', async (request) =>
    onlyPage(await readCashWeek(db, request.session.shopId, dayOf(request))),
  );
}
