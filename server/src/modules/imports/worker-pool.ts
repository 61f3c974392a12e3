import { workerPool } from '#platform';
import type { WorkbookTask } from './exporting/write-workbook';
import type { ReadingTask, SheetsFile, Unreadable } from './reading/read-sheets';

const pool = workerPool<ReadingTask | WorkbookTask, unknown>('spreadsheet', import.meta.url, {
  maxThreads: 2,
  idleTimeout: 2000,
  resourceLimits: { maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 8 },
});

export async function readSheetsAside(task: ReadingTask): Promise<SheetsFile | Unreadable> {
  try {
    return (await pool.run(task, { name: 'readSheets' })) as SheetsFile | Unreadable;
  } catch (error) {
    // A small workbook with one far-off cell stands for billions of empty ones.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { cause: 'unpacksTooLarge' };
  }
}

export function writeWorkbookAside(task: WorkbookTask): Promise<Uint8Array> {
  return pool.run(task, { name: 'writeWorkbook' }) as Promise<Uint8Array>;
}
