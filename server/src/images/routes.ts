import { choiceField, recordOf } from '@warraq/domain/fields';
import { photoShapes, thumbnailUrl } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../context';
import { forAnyone } from '../http/guard';
import { parse, pathId } from '../http/input';
import { receiveUpload } from '../uploads/receive-upload';
import { sendStoredFile } from '../uploads/stored-files';
import { addImage } from './add-image';
import { imageKey, imageUrl } from './image-paths';

const photoLimit = { subject: 'photo', maxBytes: limits.photoBytes };
const uploadQuery = recordOf({ shape: choiceField(photoShapes).nullable().optional() });

export function imageRoutes(app: FastifyInstance, context: Context): void {
  function sendImage(reply: FastifyReply, url: string): Promise<unknown> {
    return sendStoredFile(context, reply, imageKey(url), {
      'content-type': 'image/jpeg',
      // Another photo gets another path, so a phone never has to ask twice.
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }

  app.post('/images', (request) => {
    const shape = parse(uploadQuery, request.query).shape ?? 'original';
    const { shopId } = request.session;
    return receiveUpload(request, photoLimit, (upload) =>
      addImage(context, upload, { shopId, shape }),
    );
  });

  app.get('/images/:id.jpg', forAnyone, (request, reply) =>
    sendImage(reply, imageUrl(pathId(request))),
  );

  app.get('/images/:id.thumb.jpg', forAnyone, (request, reply) =>
    sendImage(reply, thumbnailUrl(imageUrl(pathId(request)))),
  );
}
