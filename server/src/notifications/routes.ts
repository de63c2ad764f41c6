import { flagField, idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forBackOffice } from '../http/guard';
import { ownId, parse } from '../http/input';
import { pagingSchema } from '../http/paging';
import { markNotifications } from './mark-notifications';
import { getNotification, listNotifications } from './read-notifications';
import { noteSchema, sendNote } from './send-note';

const markSchema = recordOf({ read: flagField });
const markManySchema = recordOf({ read: flagField, refId: idField.optional() });

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/notifications', (request) =>
    listNotifications(db, request.session.shopId, parse(pagingSchema, request.query)),
  );

  app.get('/notifications/:id', (request) => getNotification(db, ownId(request)));

  app.put('/notifications', async (request) => {
    const { shopId } = request.session;
    const paging = parse(pagingSchema, request.query);
    const { read, refId } = parse(markManySchema, request.body);
    await markNotifications(context, { shopId, refId }, read);
    return listNotifications(db, shopId, paging);
  });

  app.put('/notifications/:id', async (request) => {
    const { id, shopId } = await getNotification(db, ownId(request));
    const paging = parse(pagingSchema, request.query);
    await markNotifications(context, { id, shopId }, parse(markSchema, request.body).read);
    return listNotifications(db, shopId, paging);
  });

  app.post('/admin/notes', forBackOffice, (request) =>
    sendNote(context, parse(noteSchema, request.body)),
  );
}
