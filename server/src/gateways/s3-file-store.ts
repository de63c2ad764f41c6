import { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { FileStore } from './file-store';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3FileStore(settings: S3Settings): FileStore {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // A self-hosted store has no host name for each bucket.
    forcePathStyle: true,
    // Not every compatible store reads the checksum that would trail a stream.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
  });

  return {
    async put(key, content) {
      const body =
        'stream' in content
          ? { Body: content.stream, ContentLength: content.size }
          : { Body: content };
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, ...body }));
    },

    async get(key) {
      try {
        const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        const { Body: stream, ContentLength: size } = object;
        if (stream instanceof Readable && size !== undefined) return { stream, size };
        throw new Error('The file store answered without a body or its length');
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
