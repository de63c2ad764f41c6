import { limits } from '@warraq/domain/limits';
import contentDisposition from 'content-disposition';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forCustomers } from '../http/guard';
import { ownId } from '../http/input';
import { receiveUpload } from '../uploads/receive-upload';
import { sendStoredFile } from '../uploads/stored-files';
import { addPrintFile } from './add-print-file';
import { getPrintFile } from './get-print-file';
import { printFileKey } from './print-file-key';

const printFileLimit = { subject: 'print file', maxBytes: limits.printFileBytes };

export function printingRoutes(app: FastifyInstance, context: Context): void {
  app.post('/customer/print-files', forCustomers, (request) =>
    receiveUpload(request, printFileLimit, (upload) => addPrintFile(context, upload)),
  );

  app.get('/print-files/:id', async (request, reply) => {
    const own = ownId(request);
    const { fileName, mimeType } = await getPrintFile(context.db, own);
    return sendStoredFile(context, reply, printFileKey(own.id), {
      'content-type': mimeType,
      'content-disposition': contentDisposition(fileName),
      'cache-control': 'no-store',
    });
  });
}
