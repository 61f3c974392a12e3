import { sql } from 'kysely';
import type { Db } from './db/database';

/** Queues a job in the caller's transaction, so that it runs only if that commits. */
export async function queueJob(
  db: Db,
  task: string,
  payload: object,
  maxTries: number,
): Promise<void> {
  await sql`select queue_job(${task}, ${JSON.stringify(payload)}, ${maxTries})`.execute(db);
}
