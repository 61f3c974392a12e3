import type { MessageKey, MessageParams } from '@stewardry/contract';
import type { InsertQueryBuilder, InsertResult } from 'kysely';
import { newId, type PublicContext, type Tables } from '#platform';

type Actor = Pick<PublicContext, 'db' | 'now'> & { org: { id: string }; member: { id: string } };

interface ActivityDetails {
  params?: MessageParams;
  /** The app's address of the record. */
  link?: string;
  before?: object;
  after?: object;
}

/** The statement that appends a sentence to the log. The first part of its key names the module. */
export function activityRow(
  { db, now, org, member }: Actor,
  sentence: MessageKey,
  { params = {}, link, before, after }: ActivityDetails,
): InsertQueryBuilder<Tables.DB, 'activity', InsertResult> {
  return db.insertInto('activity').values({
    orgId: org.id,
    id: newId(),
    at: now,
    memberId: member.id,
    module: sentence.slice(0, sentence.indexOf('.')),
    messageKey: sentence,
    params: JSON.stringify(params),
    link: link ?? null,
    before: before ? JSON.stringify(before) : null,
    after: after ? JSON.stringify(after) : null,
  });
}

export async function logActivity(...row: Parameters<typeof activityRow>): Promise<void> {
  await activityRow(...row).execute();
}
