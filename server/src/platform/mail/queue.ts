import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { Dependencies, PublicContext } from '../context';
import { newId } from '../db/ids';
import { queueJob } from '../queue-job';
import { Refusal } from '../refusal';
import type { Mail } from './mailer';

export const SEND_MAIL = 'send_mail';
// The waits between tries grow, and add up to about a day.
const MAX_TRIES = 14;
const USUAL_DAILY_CAP = 200;

interface MailJob {
  id: string;
  mail: Mail;
}

async function requireRoomUnderCap(
  { db, now, services }: PublicContext,
  userId: string,
): Promise<void> {
  const limit = services.dailyMailCap ?? USUAL_DAILY_CAP;
  // Requests sent at once take turns, so that each counts the others' mail.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`mail ${userId}`}, 0))`.execute(db);
  const { caused } = await db
    .selectFrom('outgoingMail')
    .select(sql<number>`count(*)::int`.as('caused'))
    .where('causedByUserId', '=', userId)
    .where('queuedAt', '>', sql<string>`${now}::timestamptz - interval '24 hours'`)
    .executeTakeFirstOrThrow();
  if (caused >= limit) throw new Refusal(429, 'identity.mailCapReached', { params: { limit } });
}

/**
 * Queues a mail in the caller's transaction, and gives the id of its row in `outgoing_mail`. It
 * counts towards the user's daily cap, except where it has limits of its own, as codes do.
 */
export async function queueMail(
  ctx: PublicContext & { user?: { id: string } },
  mail: Mail,
  { capped = true } = {},
): Promise<string> {
  const { db, now } = ctx;
  const causedByUserId = capped ? ctx.user?.id : undefined;
  if (causedByUserId) await requireRoomUnderCap(ctx, causedByUserId);
  const job: MailJob = { id: newId(), mail };
  await db
    .insertInto('outgoingMail')
    .values({ id: job.id, causedByUserId, queuedAt: now })
    .execute();
  await queueJob(db, SEND_MAIL, job, MAX_TRIES);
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
