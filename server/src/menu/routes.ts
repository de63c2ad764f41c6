import {
  bulkProductChangesSchema,
  newPricesSchema,
  newProductSchema,
  newProductsSchema,
  newSectionSchema,
  productChangesSchema,
  productIdsSchema,
  sectionChangesSchema,
  sectionOrderSchema,
} from '@warraq/domain/menu-changes';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { sendVersioned } from '../http/etag';
import { ownId, parse, pathId } from '../http/input';
import { onlyPage } from '../http/paging';
import { readCursor, sinceSchema } from '../live/sync-cursor';
import { createProduct, createProducts } from './create-products';
import { createSection } from './create-section';
import { customerMenuRoute } from './customer-menu';
import { deleteProducts, deleteSection } from './delete-from-menu';
import { menuVersion } from './menu-version';
import { listProductChanges, listProducts, listSections } from './read-menu';
import { renameSection } from './rename-section';
import { reorderSections } from './reorder-sections';
import { setPrices } from './set-prices';
import { updateProduct } from './update-product';
import { updateSeveralProducts } from './update-several-products';

export function menuRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/sections', async ({ session: { shopId } }, reply) =>
    sendVersioned(reply, await menuVersion(db, shopId, ['sections']), async () =>
      onlyPage(await listSections(db, shopId)),
    ),
  );

  app.put('/sections', async (request) => {
    const { ids } = parse(sectionOrderSchema, request.body);
    return onlyPage(await reorderSections(context, request.session.shopId, ids));
  });

  app.put('/sections/:id', (request) =>
    createSection(context, ownId(request), parse(newSectionSchema, request.body)),
  );

  app.patch('/sections/:id', (request) =>
    renameSection(context, ownId(request), parse(sectionChangesSchema, request.body)),
  );

  app.delete('/sections/:id', async (request, reply) => {
    await deleteSection(context, ownId(request));
    return reply.status(204).send();
  });

  app.get('/products', async ({ session: { shopId } }, reply) => {
    const { cursor, run } = await readCursor(db);
    const version = await menuVersion(db, shopId, ['products']);
    return sendVersioned(reply, `${run}-${version}`, () => listProducts(db, shopId, cursor));
  });

  app.get('/products/changes', (request) =>
    listProductChanges(db, request.session.shopId, parse(sinceSchema, request.query).since),
  );

  app.patch('/products', async (request, reply) => {
    const changes = parse(bulkProductChangesSchema, request.body);
    await updateSeveralProducts(context, request.session.shopId, changes);
    return reply.status(204).send();
  });

  app.put('/products', async (request) => {
    const { items } = parse(newProductsSchema, request.body);
    return onlyPage(await createProducts(context, request.session.shopId, items));
  });

  app.put('/products/prices', async (request, reply) => {
    await setPrices(context, request.session.shopId, parse(newPricesSchema, request.body).items);
    return reply.status(204).send();
  });

  app.delete('/products', async (request, reply) => {
    const { ids } = parse(productIdsSchema, request.body);
    await deleteProducts(context, request.session.shopId, ids);
    return reply.status(204).send();
  });

  app.put('/products/:id', (request) =>
    createProduct(context, ownId(request), parse(newProductSchema, request.body)),
  );

  app.patch('/products/:id', (request) =>
    updateProduct(context, ownId(request), parse(productChangesSchema, request.body)),
  );

  app.delete('/products/:id', async (request, reply) => {
    await deleteProducts(context, request.session.shopId, [pathId(request)]);
    return reply.status(204).send();
  });

  customerMenuRoute(app, context);
}
