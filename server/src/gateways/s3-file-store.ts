import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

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

interface Timeouts {
  socketTimeout: number;
  requestTimeout?: number;
  throwOnRequestTimeout?: boolean;
}

// A download holds one for as long as the phone takes.
const MOST_SOCKETS = 1_000;
const STORE_SILENCE_MS = 5_000;
const PHONE_SILENCE_MS = 60_000;
const ATTEMPTS = 3;
const RETRY_DELAY_MS = 300;

function createClient(settings: S3Settings, timeouts: Timeouts): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings;
  const agent = { maxSockets: MOST_SOCKETS };
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // A self-hosted store has no host name for each bucket.
    forcePathStyle: true,
    // Not every compatible store reads the checksum that would trail a stream.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    maxAttempts: ATTEMPTS,
    requestHandler: {
      httpAgent: agent,
      httpsAgent: agent,
      connectionTimeout: STORE_SILENCE_MS,
      ...timeouts,
    },
  });
}

export function createS3FileStore(settings: S3Settings): FileStore {
  const { bucket } = settings;
  const writer = createClient(settings, { socketTimeout: STORE_SILENCE_MS });
  // Once a download has begun, it goes at the phone's pace.
  const reader = createClient(settings, {
    requestTimeout: STORE_SILENCE_MS,
    throwOnRequestTimeout: true,
    socketTimeout: PHONE_SILENCE_MS,
  });

  /** The SDK repeats every failed request but one with a stream, which it cannot read twice. */
  async function putFromDisk(key: string, path: string, attempt = 1): Promise<void> {
    const { size } = await stat(path);
    const stream = createReadStream(path);
    try {
      await writer.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: stream, ContentLength: size }),
      );
    } catch (error) {
      stream.destroy();
      if (attempt === ATTEMPTS) throw error;
      await sleep(attempt * RETRY_DELAY_MS);
      await putFromDisk(key, path, attempt + 1);
    }
  }

  return {
    async put(key, content) {
      if ('path' in content) await putFromDisk(key, content.path);
      else await writer.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },

    async get(key) {
      try {
        const object = await reader.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        const { Body: stream, ContentLength: size } = object;
        if (stream instanceof Readable && size !== undefined) return { stream, size };
        throw new Error('The file store answered without a body or its length');
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(key) {
      await writer.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
