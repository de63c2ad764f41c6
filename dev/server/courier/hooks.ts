import { check } from '@warraq/domain/check';
import { cashField, choiceField, idField, recordOf } from '@warraq/domain/fields';
import { reportFields } from '@warraq/server/gateways/courier-messages';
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
});

const invalid = { code: 'invalid', message: 'Some fields are not valid' };

/** The routes through which tests and the console play the delivery company. */
export function addCourierHooks(app: FastifyInstance, { company, send }: CourierStandIn): void {
  app.put('/dev/courier', async ({ body }, reply) => {
    const checked = check(settingsSchema, body);
    if (!checked.ok) return reply.code(422).send({ ...invalid, fields: checked.fields });
    const { mode = company.mode, fee = company.fee } = checked.value;
    company.mode = mode;
    company.fee = fee;
    return { mode, fee };
  });

  app.post('/dev/courier/events', async ({ body }, reply) => {
    const checked = check(happeningSchema, body);
    if (!checked.ok) return reply.code(422).send({ ...invalid, fields: checked.fields });
    const { deliveryId, ...happening } = checked.value;
    const event = company.record(deliveryId, happening);
    if (await send(event)) return event;
    return reply
      .code(502)
      .send({ code: 'not_taken', message: 'The server did not take the event' });
  });

  app.get('/dev/courier/bookings', () => ({ items: company.bookings() }));
}
