import type { MessageKey, MessageParams } from '@stewardry/contract';
import { newId, type PublicContext } from '#platform';

type Actor = Pick<PublicContext, 'db' | 'now'> & { org: { id: string }; member: { id: string } };

interface ActivityDetails {
  params?: MessageParams;
  /** The app's address of the record. */
  link?: string;
  before?: object;
  after?: object;
}

/** Appends a sentence to the activity log. The first part of its key names the module. */
export async function logActivity(
  { db, now, org, member }: Actor,
  sentence: MessageKey,
  { params = {}, link, before, after }: ActivityDetails,
): Promise<void> {
  await db
    .insertInto('activity')
    .values({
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
    })
    .execute();
}
