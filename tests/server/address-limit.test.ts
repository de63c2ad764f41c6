import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../support/test-server';

/** What is left of the limit after each of two requests that claim different clients. */
async function allowances(trustedProxies: string[]) {
  const server = await startTestServer({ trustedProxies });
  onTestFinished(server.close);
  const left = [];
  for (const client of ['127.0.0.2', '127.0.0.3']) {
    const { headers } = await server.anyone.post(
      '/auth/login',
      {},
      { headers: { 'x-forwarded-for': client } },
    );
    left.push(Number(headers['x-ratelimit-remaining']));
  }
  return left;
}

test("by default a request's claim about its address is ignored", async () => {
  expect(await allowances([])).toEqual([599, 598]);
});

test("a trusted proxy's word on the client's address is taken", async () => {
  expect(await allowances(['127.0.0.1'])).toEqual([599, 599]);
});

test('an address past its limit is told when to come back', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  for (let sent = 0; sent < 600; sent += 1)
    await server.app.inject({ method: 'POST', url: '/auth/login' });

  expect(await server.anyone.post('/auth/login')).toMatchObject({
    status: 429,
    data: { code: 'too_many_requests' },
    headers: { 'retry-after': expect.any(String) },
  });
});
