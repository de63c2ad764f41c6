import { flagField, idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { forBackOffice } from '../http/guard';
import { parse, pathId } from '../http/input';
import { pagingFields } from '../http/paging';
import type { Paging } from '../http/paging';
import { markNotifications } from './mark-notifications';
import { getNotification, listNotifications, readerFields } from './read-notifications';
import type { Reader } from './read-notifications';
import { noteSchema, sendNote } from './send-note';

const notificationsQuery = recordOf({ ...pagingFields, ...readerFields });
const markSchema = recordOf({ read: flagField });
const markManySchema = recordOf({
  read: flagField,
  refId: idField.optional(),
  upTo: idField.optional(),
});

function queryOf({ session, query }: FastifyRequest): Reader & Paging {
  return { ...parse(notificationsQuery, query), shopId: session.shopId };
}

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/notifications', (request) => listNotifications(db, queryOf(request)));

  app.get('/notifications/:id', (request) =>
    getNotification(db, queryOf(request), pathId(request)),
  );

  app.put('/notifications', async (request) => {
    const query = queryOf(request);
    const { read, ...which } = parse(markManySchema, request.body);
    await markNotifications(context, { ...which, shopId: query.shopId }, read);
    return listNotifications(db, query);
  });

  app.put('/notifications/:id', async (request) => {
    const query = queryOf(request);
    const { id, shopId } = await getNotification(db, query, pathId(request));
    await markNotifications(context, { id, shopId }, parse(markSchema, request.body).read);
    return listNotifications(db, query);
  });

  app.post('/admin/notes', forBackOffice, (request) =>
    sendNote(context, parse(noteSchema, request.body)),
  );
}
