import type { MessageKey, MessageParams, Role } from '@stewardry/contract';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';

export interface Audience {
  /** Exactly these roles: name `admin` where administrators should hear too. */
  roles?: readonly Role[];
  memberIds?: readonly string[];
  /** Leaves out the caller, who knows what they just did. */
  exceptCaller?: boolean;
}

export interface Notice {
  text: MessageKey;
  detail?: MessageKey;
  params?: MessageParams;
  /** The app's address of the record, such as `/orders/<id>`. */
  link: string;
}

/** Tells each active member of the audience, once. */
export async function notify(
  { db, org, member, now }: OrgContext,
  { roles = [], memberIds = [], exceptCaller = false }: Audience,
  { text, detail, params = {}, link }: Notice,
): Promise<void> {
  await sql`
    insert into notifications (org_id, member_id, message_key, detail_key, params, link, at)
    select org_id, id, ${text}, ${detail ?? null}, ${JSON.stringify(params)}, ${link}, ${now}
    from members
    where org_id = ${org.id} and status = 'active'
      and (role = any(${roles}::member_role[]) or id = any(${memberIds}::uuid[]))
      and id is distinct from ${exceptCaller ? member.id : null}`.execute(db);
}
