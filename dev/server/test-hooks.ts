import { choiceField, instantField, phoneField, recordOf } from '@warraq/domain/fields';
import type { WarraqServer } from '@warraq/server/build-server';
import { forAnyone } from '@warraq/server/http/guard';
import { parse } from '@warraq/server/http/input';
import { timedTasks } from '@warraq/server/timed-work';
import type { FastifyInstance } from 'fastify';

import type { DevClock } from './clock';
import { addCourierHooks } from './courier/hooks';
import type { CourierStandIn } from './courier/stand-in';
import type { SmsOutbox } from './sms-outbox';

export interface StandIns {
  clock: DevClock;
  sms: SmsOutbox;
  courier: CourierStandIn;
}

const smsQuery = recordOf({ phone: phoneField.nullable().optional() });
const smsOutcomeSchema = recordOf({
  outcome: choiceField(['sent', 'refused', 'unavailable'] as const),
});
const clockSchema = recordOf({ now: instantField.nullable() });

function addHooks(
  app: FastifyInstance,
  { context }: WarraqServer,
  { clock, sms, courier }: StandIns,
): void {
  app.get('/dev/sms', (request) => {
    const { phone } = parse(smsQuery, request.query);
    return { items: phone ? sms.sentTo(phone) : sms.sent };
  });

  app.put('/dev/sms', (request) => {
    sms.outcome = parse(smsOutcomeSchema, request.body).outcome;
    return { outcome: sms.outcome };
  });

  app.put('/dev/clock', async (request) => {
    const { now } = parse(clockSchema, request.body);
    clock.stoppedAt = now === null ? null : new Date(now);
    await courier.sendDueEvents();
    for (const task of timedTasks) await task.run(context);
    return { now: clock.now() };
  });

  addCourierHooks(app, courier);
}

/** The routes under /dev, through which tests and the console play the outside world. */
export async function addTestHooks(server: WarraqServer, standIns: StandIns): Promise<void> {
  await server.app.register((scope, _options, done) => {
    scope.addHook('onRoute', (route) => {
      route.config = forAnyone.config;
    });
    addHooks(scope, server, standIns);
    done();
  });
}
