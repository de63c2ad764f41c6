import type { PrintFileType } from '@warraq/domain/printing';

import type { Time } from './columns';

export interface FileTables {
  images: { url: string; shopId: string; createdAt: Time };
  print_files: {
    id: string;
    fileName: string;
    mimeType: PrintFileType;
    pages: number;
    createdAt: Time;
  };
}
