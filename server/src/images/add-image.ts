import { randomUUID } from 'node:crypto';

import { thumbnailUrl } from '@warraq/domain/image-url';
import type { PhotoShape } from '@warraq/domain/image-url';

import type { Context } from '../context';
import { invalid } from '../http/errors';
import type { Upload } from '../uploads/receive-upload';
import { storeFile } from '../uploads/stored-files';
import { imageKey, imageUrl } from './image-paths';

export async function addImage(
  context: Context,
  upload: Upload,
  { shopId, shape }: { shopId: string; shape: PhotoShape },
): Promise<{ url: string }> {
  const { db, fileWorker, now } = context;
  if (!upload.type?.startsWith('image/')) throw invalid({ file: 'image_unreadable' });
  const photo = await fileWorker.run('renderPhoto', { path: upload.path, shape });
  if (photo === 'too_heavy') throw invalid({ file: 'image_too_many_pixels' });
  if (typeof photo === 'string') throw invalid({ file: photo });

  const url = imageUrl(randomUUID());
  // The row comes first, so that the purge knows of every file, even after a crash here.
  await db.insertInto('images').values({ url, shopId, createdAt: now() }).execute();
  await storeFile(context, imageKey(url), photo.full);
  await storeFile(context, imageKey(thumbnailUrl(url)), photo.thumbnail);
  return { url };
}
