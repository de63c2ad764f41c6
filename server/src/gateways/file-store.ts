import type { Readable } from 'node:stream';

export interface FileStream {
  stream: Readable;
  /** In bytes. */
  size: number;
}

/** Bytes, or a file on this machine's disk. */
export type FileContent = Uint8Array | { path: string };

/** Keeps photos and print files. A key is a path that the server makes, such as `images/<id>.jpg`. */
export interface FileStore {
  /** Replaces what the key held. A reader sees the old file or the new one, never a part. */
  put: (key: string, content: FileContent) => Promise<void>;
  get: (key: string) => Promise<FileStream | null>;
  /** Removing what is gone is success. */
  remove: (key: string) => Promise<void>;
}
