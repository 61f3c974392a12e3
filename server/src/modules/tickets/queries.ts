import { can, type Page } from '@stewardry/contract';
import type { Ticket, TicketQuery } from '@stewardry/contract/tickets';
import { sql, type SelectQueryBuilder } from 'kysely';
import { memberName } from '#modules/institution';
import {
  fetchPage,
  forbidden,
  isOneOf,
  matches,
  notFound,
  type OrgContext,
  type Tables,
} from '#platform';

export type TicketRow = Omit<Ticket, 'history'>;

export interface TicketsCounts {
  /** Open or in progress. */
  open: number;
  /** Those of them with a high priority. */
  urgent: number;
}

const COLUMNS = [
  'id',
  'orgId',
  'number',
  'kind',
  'subject',
  'asset',
  'description',
  'priority',
  'status',
  'createdBy',
  'createdAt',
  'resolvedAt',
  'version',
  memberName('tickets.createdBy').as('createdByName'),
] as const;

function visibleTickets({
  db,
  org,
  member,
}: OrgContext): SelectQueryBuilder<Tables.DB, 'tickets', object> {
  const tickets = db.selectFrom('tickets').where('orgId', '=', org.id);
  return can(member.role, 'administer') ? tickets : tickets.where('createdBy', '=', member.id);
}

function historyOf(
  { db, org }: OrgContext,
  ticketIds: readonly string[],
): Promise<(Ticket['history'][number] & { ticketId: string })[]> {
  return db
    .selectFrom('ticketEvents as e')
    .select(['ticketId', 'status', 'note', 'at', 'memberId as by'])
    .select(memberName('e.memberId').as('byName'))
    .where('orgId', '=', org.id)
    .where(isOneOf('ticketId', ticketIds))
    .orderBy('version')
    .execute();
}

export async function listTickets(ctx: OrgContext, query: TicketQuery): Promise<Page<Ticket>> {
  const { kind, priority, status } = query;
  const tickets = visibleTickets(ctx)
    .select(COLUMNS)
    .where((eb) => eb.and({ kind, priority, status }))
    .where(matches('search', query.q));
  const { items, nextCursor } = await fetchPage(tickets, query, {
    direction: 'desc',
    keys: [
      ['createdAt', 'timestamptz'],
      ['id', 'uuid'],
    ],
  });
  const events = await historyOf(
    ctx,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((ticket) => ({
      ...ticket,
      history: events.filter(({ ticketId }) => ticketId === ticket.id),
    })),
    nextCursor,
  };
}

/** Refuses anyone but its author and administrators. */
export async function findTicket(
  { db, org, member }: OrgContext,
  id: string,
  { lock = false } = {},
): Promise<TicketRow> {
  const ticket = await db
    .selectFrom('tickets')
    .select(COLUMNS)
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
  if (ticket.createdBy !== member.id && !can(member.role, 'administer')) throw forbidden();
  return ticket;
}

export async function getTicket(ctx: OrgContext, id: string): Promise<Ticket> {
  const [ticket, history] = await Promise.all([findTicket(ctx, id), historyOf(ctx, [id])]);
  return { ...ticket, history };
}

export function ticketsCounts(ctx: OrgContext): Promise<TicketsCounts> {
  return visibleTickets(ctx)
    .select([
      sql<number>`count(*)::integer`.as('open'),
      sql<number>`(count(*) filter (where priority = 'high'))::integer`.as('urgent'),
    ])
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
