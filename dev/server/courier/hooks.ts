import { cashField, choiceField, flagField, idField, recordOf } from '@warraq/domain/fields';
import { reportFields } from '@warraq/server/gateways/courier-messages';
import { Refusal } from '@warraq/server/http/errors';
import { parse, pathId } from '@warraq/server/http/input';
import type { FastifyInstance } from 'fastify';

import { courierModes } from './company';
import type { CourierStandIn } from './stand-in';

const settingsSchema = recordOf({
  mode: choiceField(courierModes).optional(),
  fee: cashField.nullable().optional(),
});

const happeningSchema = recordOf({
  deliveryId: idField,
  status: reportFields.status,
  driverName: reportFields.driverName,
  driverPhone: reportFields.driverPhone,
  reason: reportFields.reason,
  cashCollected: reportFields.cashCollected,
  /** It happens, and the company never sends the event. */
  lost: flagField.optional(),
});

/** The routes through which tests and the console play the delivery company. */
export function addCourierHooks(app: FastifyInstance, { company, send }: CourierStandIn): void {
  app.put('/dev/courier', (request) => {
    const { mode = company.mode, fee = company.fee } = parse(settingsSchema, request.body);
    company.mode = mode;
    company.fee = fee;
    return { mode, fee };
  });

  app.post('/dev/courier/events', async (request) => {
    const { deliveryId, lost, ...happening } = parse(happeningSchema, request.body);
    const event = company.record(deliveryId, happening);
    if (lost || (await send(event))) return event;
    throw new Refusal(502, { code: 'unavailable', message: 'The server did not take the event.' });
  });

  app.get('/dev/courier/bookings', () => ({ items: company.bookings() }));

  app.delete('/dev/courier/bookings/:id', (request, reply) => {
    company.forget(pathId(request));
    return reply.status(204).send();
  });
}
