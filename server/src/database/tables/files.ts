import type { PrintFileType } from '@warraq/domain/printing';
import type { ColumnType, Generated } from 'kysely';

import type { Time } from './columns';

export interface FileTables {
  images: { url: string; shopId: string; createdAt: Time; mayBeUnused: Generated<boolean> };
  print_files: {
    id: string;
    fileName: string;
    mimeType: PrintFileType;
    pages: number;
    createdAt: Time;
    /** When the purge next looks at it. */
    keptUntil: ColumnType<string, never, Date | string>;
  };
}
