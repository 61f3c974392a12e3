import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from './context';
import { SEND_MAIL, sendMailTask } from './mail/queue';

export interface Jobs {
  stop(): Promise<void>;
}

function runnerOptions(dependencies: Dependencies, log: FastifyBaseLogger): RunnerOptions {
  return {
    pgPool: dependencies.db.ownerPool,
    concurrency: 2,
    noHandleSignals: true,
    taskList: { [SEND_MAIL]: sendMailTask(dependencies) },
    parsedCronItems: [],
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  };
}

export function startJobs(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Jobs> {
  return run(runnerOptions(dependencies, log));
}

/** Works through the jobs that are due, and returns. */
export function runDueJobs(dependencies: Dependencies, log: FastifyBaseLogger): Promise<void> {
  return runOnce(runnerOptions(dependencies, log));
}
