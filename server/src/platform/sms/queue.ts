import type { Task } from 'graphile-worker';
import type { Dependencies, PublicContext, SmsSender } from '../context';
import { queueJob } from '../queue-job';

export const SEND_SMS = 'send_sms';
// Texts carry codes, so the tries end before the code does.
const MAX_TRIES = 6;

type Sms = Parameters<SmsSender['send']>[0];

/** Queues a text message in the caller's transaction. */
export function queueSms({ db }: PublicContext, message: Sms): Promise<void> {
  return queueJob(db, SEND_SMS, message, MAX_TRIES);
}

export function sendSmsTask({ sms }: Dependencies): Task {
  return async (payload, { job, logger }) => {
    try {
      await sms?.send(payload as Sms);
    } catch (error) {
      // A job that fails its last try is kept, and the code in it would be too.
      if (job.attempts < job.max_attempts) throw error;
      logger.error('A text message could not be sent');
    }
  };
}
