import { describe, expect, test } from 'vitest';

import { caller } from '../support/caller';
import { send, serverWithRouteList, shopWithSampleRequests } from '../support/every-route';

const { server, routes } = await serverWithRouteList();
// No test here may change this shop: that is what each one checks.
const victim = await shopWithSampleRequests(server);

const openToAnyone = [
  'POST /auth/sms-code',
  'POST /auth/verify',
  'POST /auth/check-code',
  'POST /auth/login',
  'POST /auth/reset',
  'GET /account/deletion',
  'GET /images/:id.jpg',
  'GET /images/:id.thumb.jpg',
  'GET /health',
  'POST /crash-reports',
];

function doorOf(route: string) {
  return / \/(customer|admin|courier)\//.exec(route)?.[1] ?? 'seller';
}

const guarded = routes.filter((route) => !openToAnyone.includes(route));

const callers = {
  nobody: server.anyone,
  'a made-up token': caller(server.url, 'made-up'),
  seller: victim.seller.api,
  customer: server.customer,
  admin: server.backOffice,
};

test('every route that takes a body or an id has a sample request', () => {
  const takingInput = routes.filter((route) => !route.startsWith('GET') || route.includes(':id'));

  expect(Object.keys(victim.requests)).toEqual(expect.arrayContaining(takingInput));
});

test.each(guarded)('%s refuses every caller but its own kind', async (route) => {
  const others = Object.entries(callers).filter(([kind]) => kind !== doorOf(route));

  const answers = await Promise.all(
    others.map(async ([kind, api]) => [
      kind,
      (await send(api, route, victim.requests[route])).status,
    ]),
  );

  expect(answers).toEqual(others.map(([kind]) => [kind, 401]));
});

describe("another shop's id", () => {
  test.each(guarded.filter((route) => doorOf(route) === 'seller' && route.includes(':id')))(
    'in the path of %s is 404',
    async (route) => {
      const stranger = await server.openShop();

      expect((await send(stranger.api, route, victim.requests[route])).status).toBe(404);
    },
  );

  const { id: productId, sectionId, imageUrl } = victim.product;
  const notFound = { code: 'not_found' };
  const noSection = { fields: { sectionId: 'section_missing' } };
  const noImage = { fields: { imageUrl: 'image_missing' } };

  test.each([
    ['a section', 'PUT /products/:id', (own) => ({ body: { ...own, sectionId } }), noSection],
    ['a section', 'PATCH /products/:id', (own) => ({ id: own.id, body: { sectionId } }), noSection],
    ['a section', 'PATCH /products', (own) => ({ body: { ids: [own.id], sectionId } }), noSection],
    ['a section', 'PUT /sections', () => ({ body: { ids: [sectionId] } }), notFound],
    [
      'a product',
      'PATCH /products',
      () => ({ body: { ids: [productId], hidden: true } }),
      notFound,
    ],
    ['an image', 'PUT /products/:id', (own) => ({ body: { ...own, imageUrl } }), noImage],
    ['an image', 'PATCH /products/:id', (own) => ({ id: own.id, body: { imageUrl } }), noImage],
    [
      'an image',
      'PUT /shop',
      () => ({ body: { logoUrl: imageUrl } }),
      { fields: { logoUrl: 'image_missing' } },
    ],
    [
      'an order',
      'POST /deliveries/quote',
      () => ({ body: { orderId: victim.order.id } }),
      notFound,
    ],
    ['a quote', 'POST /deliveries', () => ({ body: { quoteId: victim.quoteId } }), notFound],
  ])('of %s in the body of %s is refused', async (_, route, requestAbout, refusal) => {
    const stranger = await server.openShop();

    const answer = await send(stranger.api, route, requestAbout(await stranger.addProduct()));

    expect(answer.data).toMatchObject(refusal);
  });

  test.each(['/sections', '/products', '/orders', '/deliveries', '/notifications'])(
    'never appears in %s',
    async (path) => {
      const stranger = await server.pendingShop();

      expect((await stranger.api.get(path)).data.items).toEqual([]);
    },
  );
});
