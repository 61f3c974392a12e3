import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { Dependencies, PublicContext } from '../context';
import { newId } from '../db/ids';
import type { Mail } from './mailer';

export const SEND_MAIL = 'send_mail';
// The waits between tries grow, and add up to about a day.
const MAX_TRIES = 14;

interface MailJob {
  id: string;
  mail: Mail;
}

/** Queues a mail in the caller's transaction. Gives the id of its row in `outgoing_mail`. */
export async function queueMail(
  { db, now, user }: PublicContext & { user?: { id: string } },
  mail: Mail,
): Promise<string> {
  const job: MailJob = { id: newId(), mail };
  await db
    .insertInto('outgoingMail')
    .values({ id: job.id, causedByUserId: user?.id, queuedAt: now })
    .execute();
  await sql`select queue_job(${SEND_MAIL}, ${JSON.stringify(job)}, ${MAX_TRIES})`.execute(db);
  return job.id;
}

export function sendMailTask({ db, mail: mailer, clock }: Dependencies): Task {
  return async (payload, { job }) => {
    const { id, mail } = payload as MailJob;
    const row = db.owner.updateTable('outgoingMail').where('id', '=', id);
    try {
      await mailer.send(mail);
    } catch (error) {
      if (job.attempts < job.max_attempts) throw error;
      await row.set({ status: 'failed' }).execute();
      return;
    }
    await row.set({ status: 'sent', sentAt: clock.now() }).execute();
  };
}
