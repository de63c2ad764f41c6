import type { PhotoShape } from '@warraq/domain/image-url';
import type { Language } from '@warraq/domain/language';

import type { ImportJob } from '../spreadsheets/prepare-import';
import { readMenuCopy } from '../spreadsheets/read-menu-copy';

// The worker is often started afresh, so each task loads only its own libraries.
const tasks = {
  renderPhoto: async ({ path, shape }: { path: string; shape: PhotoShape }) => {
    const { renderPhoto } = await import('../images/render-photo');
    return renderPhoto(path, shape);
  },
  countImagePages: async (path: string) => {
    const { countImagePages } = await import('../printing/count-image-pages');
    return countImagePages(path);
  },
  countPdfPages: async (path: string) => {
    const { countPdfPages } = await import('../printing/count-pdf-pages');
    return countPdfPages(path);
  },
  prepareImport: async (job: ImportJob) => {
    const { prepareImport } = await import('../spreadsheets/prepare-import');
    return prepareImport(job);
  },
  writeWorkbook: async ({ menuPath, language }: { menuPath: string; language: Language }) => {
    const { writeWorkbook } = await import('../spreadsheets/write-workbook');
    return writeWorkbook(await readMenuCopy(menuPath), language);
  },
};

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface Task<Name extends TaskName> {
  name: Name;
  input: TaskInput<Name>;
}

export interface TaskReply<Name extends TaskName> {
  result: TaskResult<Name>;
  /** The worker now holds memory that only its end gives back. */
  hasGrown: boolean;
}

/** Everything that the file worker does. */
export const fileTasks: {
  [Name in TaskName]: (input: TaskInput<Name>) => Promise<TaskResult<Name>>;
} = tasks;
