import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Dependencies } from './context';
import type { Db } from './db/database';
import { SEND_MAIL, sendMailTask } from './mail/queue';
import { SEND_SMS, sendSmsTask } from './sms/queue';

export interface Jobs {
  stop(): Promise<void>;
}

/** Deletes what has expired. */
export type CleanUp = (db: Db, now: Date) => Promise<unknown>;

/** What the modules do in the background. */
export interface Chores {
  tasks(dependencies: Dependencies): TaskList;
  cleanUps: readonly CleanUp[];
}

const RESTART_MS = 2000;
const RETRIES_HONOURED_MS = 7 * 24 * 3_600_000;

const forgetOldWrites: CleanUp = (db, now) => {
  const oldest = new Date(now.getTime() - RETRIES_HONOURED_MS).toISOString();
  return db.deleteFrom('idempotentWrites').where('createdAt', '<', oldest).execute();
};

// No job runs this long, so its server has died. The queue itself would wait four hours.
async function releaseAbandonedJobs(db: Db): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '90 seconds'`.execute(db);
}

function runnerOptions(
  dependencies: Dependencies,
  chores: Chores,
  log: FastifyBaseLogger,
): RunnerOptions {
  return {
    pgPool: dependencies.db.ownerPool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: {
      [SEND_MAIL]: sendMailTask(dependencies),
      [SEND_SMS]: sendSmsTask(dependencies),
      ...chores.tasks(dependencies),
    },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  };
}

/** A runner stops for good when it can't record a job's outcome, so another takes its place. */
async function keepRunning(options: RunnerOptions): Promise<Jobs> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const ignore = (): undefined => undefined;
  let runner: Runner | undefined = await run(options);

  async function supervise(): Promise<void> {
    for (;;) {
      if (signal.aborted) await runner?.stop().catch(ignore);
      await runner?.promise.catch(ignore);
      await setTimeout(RESTART_MS, undefined, { signal });
      runner = await run(options).catch(ignore);
    }
  }
  const supervising = supervise().catch(ignore);
  return {
    async stop() {
      stopping.abort();
      await Promise.all([runner?.stop().catch(ignore), supervising]);
    },
  };
}

export function startJobs(
  dependencies: Dependencies,
  chores: Chores,
  log: FastifyBaseLogger,
): Promise<Jobs> {
  const { db, clock } = dependencies;
  const options = runnerOptions(dependencies, chores, log);
  return keepRunning({
    ...options,
    // Unbatched, a lost connection while recording an outcome would end the whole process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: '* * * * * release_abandoned_jobs ?max=1\n7 * * * * clean_up ?max=1',
    taskList: {
      ...options.taskList,
      release_abandoned_jobs: () => releaseAbandonedJobs(db.owner),
      async clean_up() {
        for (const cleanUp of [forgetOldWrites, ...chores.cleanUps])
          await cleanUp(db.owner, clock.now());
      },
    },
  });
}

/** Works through the jobs that are due, and returns. */
export function runDueJobs(
  dependencies: Dependencies,
  chores: Chores,
  log: FastifyBaseLogger,
): Promise<void> {
  return runOnce(runnerOptions(dependencies, chores, log));
}
