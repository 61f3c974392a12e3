import { translate, type MessageKey, type MessageParams, type Page } from '@stewardry/contract';
import type { Notification, NotificationQuery } from '@stewardry/contract/notifications';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { fetchPage, matches, notFound, type OrgContext, type Tables } from '#platform';

function ownedBy({ org, member }: OrgContext): RawBuilder<SqlBool> {
  return sql`org_id = ${org.id} and member_id = ${member.id}`;
}

function inWords(
  { language, org }: OrgContext,
  row: Selectable<Tables.Notifications>,
): Notification {
  const params = { currency: org.currency, ...(row.params as MessageParams) };
  const say = (key: string): string => translate(language, key as MessageKey, params);
  const detail = row.detailKey === null ? null : say(row.detailKey);
  return { ...row, kind: row.messageKey, text: say(row.messageKey), detail };
}

export async function listNotifications(
  ctx: OrgContext,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  let mine = ctx.db
    .selectFrom('notifications')
    .selectAll()
    .where(ownedBy(ctx))
    .where(matches('search', query.q));
  if (query.read !== undefined) mine = mine.where('read', '=', query.read);
  const page = await fetchPage(mine, query, {
    direction: 'desc',
    keys: [
      ['at', 'timestamptz'],
      ['id', 'uuid'],
    ],
  });
  return { ...page, items: page.items.map((row) => inWords(ctx, row)) };
}

export async function getNotification(ctx: OrgContext, id: string): Promise<Notification> {
  const row = await ctx.db
    .selectFrom('notifications')
    .selectAll()
    .where(ownedBy(ctx))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return inWords(ctx, row);
}

export async function markNotification(
  ctx: OrgContext,
  id: string,
  read: boolean,
): Promise<Notification> {
  await ctx.db
    .updateTable('notifications')
    .set({ read })
    .where(ownedBy(ctx))
    .where('id', '=', id)
    .execute();
  return getNotification(ctx, id);
}

export async function markAllRead(ctx: OrgContext): Promise<Record<string, never>> {
  await ctx.db
    .updateTable('notifications')
    .set({ read: true })
    .where(ownedBy(ctx))
    .where(sql<SqlBool>`not read`)
    .execute();
  return {};
}
