import { workerPool } from '#platform';
import type { ReadingTask, SheetsFile, Unreadable } from './reading/sheet';

const pool = workerPool<ReadingTask, SheetsFile | Unreadable>('spreadsheet', import.meta.url, {
  maxThreads: 2,
  idleTimeout: 2000,
  resourceLimits: { maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 8 },
});

export async function readSheetsAside(task: ReadingTask): Promise<SheetsFile | Unreadable> {
  try {
    return await pool.run(task);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { cause: 'unpacksTooLarge' };
  }
}
