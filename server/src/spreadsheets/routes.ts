import { choiceField, idField, recordOf } from '@warraq/domain/fields';
import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import { limits } from '@warraq/domain/limits';
import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';
import { importChoicesSchema } from '@warraq/domain/spreadsheet-choices';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { parse, queryFlag } from '../http/input';
import { getShop } from '../shops/get-shop';
import { receiveUpload } from '../uploads/receive-upload';
import { exportMenu } from './export-menu';
import { applyImport, previewImport } from './import-menu';
import { settleImport } from './settle-import';

const spreadsheetLimit = { subject: 'spreadsheet', maxBytes: limits.spreadsheetBytes };
const languageQuery = recordOf({ language: choiceField(languages).nullable().optional() });
const importQuery = recordOf({ dryRun: queryFlag, importId: idField.optional() });
const settleBody = recordOf({ importId: idField });

export function spreadsheetRoutes(app: FastifyInstance, context: Context): void {
  async function languageFor({ query, session }: FastifyRequest): Promise<Language> {
    const { language } = parse(languageQuery, query);
    return language ?? (await getShop(context.db, session.shopId, context.now())).language;
  }

  app.get('/products/export', async (request, reply) => {
    const workbook = await exportMenu(context, request.session.shopId, await languageFor(request));
    return reply
      .type(WORKBOOK_TYPE)
      .header('content-disposition', 'attachment; filename="menu.xlsx"')
      .send(workbook);
  });

  app.post('/products/import', async (request) => {
    const { dryRun, importId } = parse(importQuery, request.query);
    const choices = parse(importChoicesSchema, request.query);
    const runImport = dryRun ? previewImport : applyImport;
    const language = await languageFor(request);
    const { shopId } = request.session;
    return receiveUpload(request, spreadsheetLimit, ({ path }) =>
      runImport(context, { shopId, path, language, choices, importId }),
    );
  });

  app.post('/products/import/settle', async ({ body, session }) => {
    const { importId } = parse(settleBody, body);
    const own = { id: importId, shopId: session.shopId };
    return { saved: await settleImport(context.db, own, { saved: false }) };
  });
}
