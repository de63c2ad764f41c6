import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createKannelSms } from './kannel-sms';

/** A sendsms interface that gives these answers in turn. */
async function kannelAnswering(statuses: number[], body = '0: Accepted for delivery') {
  const requests: { url: string; query: unknown }[] = [];
  const app = fastify();
  app.get('/cgi-bin/sendsms', ({ url, query }, reply) =>
    reply.status(statuses[requests.push({ url, query }) - 1]).send(body),
  );
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const onQueued = vi.fn();
  const sms = createKannelSms({
    url: `${address}/cgi-bin/sendsms?smsc=zain`,
    username: 'warraq',
    password: 'p&ss',
    sender: 'Warraq',
    onQueued,
  });
  return { app, requests, onQueued, send: () => sms.send('+9647701234567', 'رمز التحقق 123456') };
}

test('Arabic is sent with both its coding and its charset', async () => {
  const { requests, send } = await kannelAnswering([202]);

  await send();

  expect(requests[0].query).toMatchObject({
    username: 'warraq',
    password: 'p&ss',
    from: 'Warraq',
    to: '+9647701234567',
    text: 'رمز التحقق 123456',
    coding: '2',
    charset: 'UTF-8',
  });
});

test('the plus sign is sent as %2B', async () => {
  const { requests, send } = await kannelAnswering([202]);

  await send();

  expect(requests[0].url).toContain('to=%2B9647701234567');
});

test('a message lasts no longer than a code', async () => {
  const { requests, send } = await kannelAnswering([202]);

  await send();

  expect(requests[0].query).toMatchObject({ validity: '10' });
});

test("the address's own query is kept", async () => {
  const { requests, send } = await kannelAnswering([202]);

  await send();

  expect(requests[0].query).toMatchObject({ smsc: 'zain' });
});

test.each([
  ['0: Accepted for delivery', 0],
  ['3: Queued for later delivery', 1],
])('"%s" is reported as queued %i times', async (body, times) => {
  const { onQueued, send } = await kannelAnswering([202], body);

  await send();

  expect(onQueued).toHaveBeenCalledTimes(times);
});

test.each([
  [[202], 'sent'],
  [[400, 202], 'refused'],
  [[403, 202], 'refused'],
  [[503, 202], 'sent'],
  [[503, 503], 'unavailable'],
])('the answers %j mean %s', async (statuses, outcome) => {
  const { send } = await kannelAnswering(statuses);

  expect(await send()).toBe(outcome);
});

test('a gateway that is down is unavailable', async () => {
  const { app, send } = await kannelAnswering([]);
  await app.close();

  expect(await send()).toBe('unavailable');
});
