import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { choiceField, recordOf } from '@warraq/domain/fields';
import { MEGABYTE } from '@warraq/domain/limits';
import type { Product, Section } from '@warraq/domain/menu';
import { gradeField } from '@warraq/domain/menu-changes';
import { branches, stages } from '@warraq/domain/school';
import { subjects } from '@warraq/domain/subjects';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { InferType } from 'yup';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { sendVersioned } from '../http/etag';
import { forCustomers } from '../http/guard';
import { parse, pathId } from '../http/input';
import { readCursor } from '../live/sync-cursor';
import { getApprovedShop } from '../shops/shop-front';
import { menuVersion } from './menu-version';
import { listSections, selectProducts } from './read-menu';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const KEPT_BYTES = 32 * MEGABYTE;

const filterColumns = ['stage', 'grade', 'branch', 'subject'] as const;
const filterSchema = recordOf({
  stage: choiceField(stages).nullable().optional(),
  grade: gradeField.nullable().optional(),
  branch: choiceField(branches).nullable().optional(),
  subject: choiceField(subjects).nullable().optional(),
});

interface WantedMenu {
  shopId: string;
  filter: InferType<typeof filterSchema>;
}

async function readCustomerMenu(
  db: Database,
  { shopId, filter }: WantedMenu,
): Promise<{ sections: Section[]; products: Product[] }> {
  let shown = selectProducts(db, shopId).where('hidden', '=', false);
  for (const column of filterColumns) {
    const wanted = filter[column];
    if (wanted) shown = shown.where(column, '=', wanted);
  }
  const products = await shown.orderBy('name').orderBy('id').execute();
  const filledIds = new Set(products.map(({ sectionId }) => sectionId));
  const sections = await listSections(db, shopId);
  return { sections: sections.filter(({ id }) => filledIds.has(id)), products };
}

/** Menus are kept ready to send. Each request asks the database for the version, so none is stale. */
export function customerMenuRoute(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const gzippedMenus = new LRUCache<string, Buffer, WantedMenu>({
    maxSize: KEPT_BYTES,
    // A small buffer holds on to the whole block that zlib cut it from.
    sizeCalculation: ({ buffer }) => buffer.byteLength,
    // Otherwise, making room while a menu is being read would fail the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_version, _stale, { context: wanted }) =>
      gzip(JSON.stringify(await readCustomerMenu(db, wanted))),
  });

  async function versionOf({ shopId, filter }: WantedMenu): Promise<string> {
    // After a restore, the same transaction ids can stand for other writes. The run then differs.
    const { run } = await readCursor(db);
    const version = await menuVersion(db, shopId, ['sections', 'products', 'menu_deletions']);
    return [run, version, ...filterColumns.map((column) => filter[column])].join('-');
  }

  app.get('/customer/shops/:id/menu', forCustomers, async (request, reply) => {
    const filter = parse(filterSchema, request.query);
    const { id: shopId } = await getApprovedShop(context, pathId(request));
    const version = await versionOf({ shopId, filter });

    return sendVersioned(reply.header('vary', 'accept-encoding'), version, async () => {
      const menu = await gzippedMenus.forceFetch(version, { context: { shopId, filter } });
      void reply.type('application/json; charset=utf-8');
      if (!request.headers['accept-encoding']?.split(/, */).includes('gzip')) return gunzip(menu);
      void reply.header('content-encoding', 'gzip');
      return menu;
    });
  });
}
