import { randomUUID } from 'node:crypto';

import { signatureHeaders } from '@warraq/dev-server/courier/signature';
import { startSession } from '@warraq/server/accounts/sessions';
import {
  assert,
  asyncProperty,
  constantFrom,
  jsonValue,
  nat,
  oneof,
  string,
  uint8Array,
} from 'fast-check';
import { expect, test } from 'vitest';

import { caller } from '../support/caller';
import { send, serverWithRouteList, shopWithSampleRequests } from '../support/every-route';
import type { SampleRequest } from '../support/every-route';

const { server, routes } = await serverWithRouteList();
const { seller, requests } = await shopWithSampleRequests(server);
const seeded = { seed: 2027, numRuns: 40 };

const awkwardText = oneof(
  constantFrom(
    '',
    '\u0000',
    '-1',
    '0',
    '1e309',
    '2147483648',
    '9007199254740991',
    '9'.repeat(30),
    "'; --",
    '%',
    '../..',
    '0000-00-00',
    'م'.repeat(1_001),
  ),
  string({ unit: 'grapheme' }),
);

const awkwardValue = oneof(
  awkwardText,
  constantFrom(
    undefined,
    null,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    '\uD83D',
    [],
    [null],
    {},
    { toString: 1 },
    { constructor: 1 },
  ),
  jsonValue({ maxDepth: 2 }),
);

/** The path to the value itself, and to everything inside it. */
function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  return [
    [],
    ...Object.entries(value).flatMap(([key, inner]) =>
      pathsIn(inner).map((path) => [key, ...path]),
    ),
  ];
}

function replaceAt(value, [key, ...rest]: string[], replacement: unknown) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceAt(value[key], rest, replacement) });
}

/** A caller that the route lets in. A seller's session is new each time, since a route may end it. */
async function insiderFor(route: string, body?: unknown) {
  if (route.includes(' /customer/')) return server.customer;
  if (route.includes(' /admin/')) return server.backOffice;
  if (!route.includes(' /courier/'))
    return caller(server.url, await startSession(server.db, seller.shop.id, new Date()));
  const headers = signatureHeaders(
    server.courier.settings.signingSecret,
    JSON.stringify(body) ?? '',
    new Date(),
  );
  return server.anyone.create({ headers });
}

async function expectNoServerError(route: string, changes: SampleRequest) {
  const request = { ...requests[route], ...changes };
  const answer = await send(await insiderFor(route, request.body), route, request);
  expect(answer.status).toBeLessThan(500);
  // A request that is turned away at the door would show nothing about its route.
  expect(answer.status).not.toBe(401);
}

/** A repeated create is answered without storing its body, which would test little. */
function withNewId(route: string, request: SampleRequest): SampleRequest {
  const id = randomUUID();
  if (route === 'POST /customer/orders') return { body: replaceAt(request.body, ['id'], id) };
  return /^PUT \/(sections|products)\//.test(route) ? { ...request, id } : request;
}

const routesWith = (part: keyof SampleRequest) => routes.filter((route) => requests[route]?.[part]);

test.each(routesWith('body'))('%s survives any value anywhere in its body', (route) => {
  const { body } = requests[route];
  return assert(
    asyncProperty(constantFrom(...pathsIn(body)), awkwardValue, (path, value) => {
      const request = withNewId(route, requests[route]);
      return expectNoServerError(route, { ...request, body: replaceAt(request.body, path, value) });
    }),
    seeded,
  );
});

test.each(routesWith('query'))('%s survives any cursor or other parameter', (route) => {
  const { query = {} } = requests[route];
  return assert(
    asyncProperty(constantFrom(...Object.keys(query)), awkwardText, (name, text) =>
      expectNoServerError(route, { query: { ...query, [name]: text } }),
    ),
    seeded,
  );
});

test.each(routesWith('id'))('%s survives any id', (route) =>
  assert(
    asyncProperty(awkwardText, (id) => expectNoServerError(route, { id })),
    { ...seeded, numRuns: 5 },
  ),
);

test.each(routesWith('file'))('%s survives a damaged or cut file', (route) => {
  const whole = Buffer.from(requests[route].file!);
  return assert(
    asyncProperty(nat(whole.length), uint8Array(), nat(whole.length), (start, garbage, lost) =>
      expectNoServerError(route, {
        file: Buffer.concat([whole.subarray(0, start), garbage, whole.subarray(start + lost)]),
      }),
    ),
    seeded,
  );
});

test.each([
  ['broken JSON', 'application/json', '{"name": '],
  ['a poisoned prototype', 'application/json', '{"__proto__": {"status": "approved"}}'],
  ['plain text', 'text/plain', 'hello'],
  ['an unknown content type', 'application/xml', '<order/>'],
  ['a form with no boundary', 'multipart/form-data', 'hello'],
  [
    'a form that stops short',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ],
])('every route survives %s', async (_, type, text) => {
  const failing = [];
  for (const route of routes.filter((candidate) => !candidate.startsWith('GET'))) {
    const [method, pattern] = route.split(' ');
    const request = {
      method,
      url: pattern.replace(':id', requests[route].id),
      data: Buffer.from(text),
      headers: { 'content-type': type },
    };
    if ((await (await insiderFor(route)).request(request)).status >= 500) failing.push(route);
  }

  expect(failing).toEqual([]);
});
