import { choiceField, recordOf } from '@warraq/domain/fields';
import { shopStatuses } from '@warraq/domain/shop';
import { shopChangesSchema } from '@warraq/domain/shop-changes';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forBackOffice, forCustomers } from '../http/guard';
import { parse, pathId } from '../http/input';
import { pagingFields, pagingSchema } from '../http/paging';
import { getShop } from './get-shop';
import { listOpenShops, listShops } from './list-shops';
import { resubmitShop } from './resubmit-shop';
import { reviewSchema, reviewShop } from './review-shop';
import { getApprovedShop, toShopFront } from './shop-front';
import { updateShop } from './update-shop';

const shopsQuery = recordOf({
  ...pagingFields,
  status: choiceField(shopStatuses).nullable().optional(),
});

export function shopRoutes(app: FastifyInstance, context: Context): void {
  app.get('/shop', (request) => getShop(context.db, request.session.shopId, context.now()));

  app.put('/shop', (request) =>
    updateShop(context, request.session.shopId, parse(shopChangesSchema, request.body)),
  );

  app.post('/shop/resubmit', (request) => resubmitShop(context, request.session.shopId));

  app.get('/customer/shops', forCustomers, async (request) => {
    const page = await listOpenShops(context, parse(pagingSchema, request.query));
    return { ...page, items: page.items.map((shop) => toShopFront(shop, context.now())) };
  });

  app.get('/customer/shops/:id', forCustomers, async (request) =>
    toShopFront(await getApprovedShop(context, pathId(request)), context.now()),
  );

  app.get('/admin/shops', forBackOffice, (request) =>
    listShops(context, parse(shopsQuery, request.query)),
  );

  app.post('/admin/shops/:id/review', forBackOffice, (request) =>
    reviewShop(context, pathId(request), parse(reviewSchema, request.body)),
  );
}
