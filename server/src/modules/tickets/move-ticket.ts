import { allows } from '@stewardry/contract';
import {
  TICKET_TRANSITIONS,
  ticketMoves,
  type Ticket,
  type TicketMove,
} from '@stewardry/contract/tickets';
import { notify } from '#modules/notifications';
import { conflict, forbidden, type OrgContext } from '#platform';
import { findTicket, getTicket, type TicketRow } from './queries';

function announce(ctx: OrgContext, ticket: TicketRow, { status, note }: TicketMove): Promise<void> {
  const { id, number, subject, createdBy } = ticket;
  // A reopened ticket is new work for the administrators.
  const roles = status === 'open' ? (['admin'] as const) : [];
  return notify(
    ctx,
    { memberIds: [createdBy], roles, exceptCaller: true },
    {
      text: `tickets.notice.${status}`,
      detail: note ? 'tickets.notice.note' : 'tickets.notice.mover',
      params: { number, subject, mover: ctx.user.name, note: note ?? null },
      link: `/tickets/${id}`,
    },
  );
}

export async function moveTicket(ctx: OrgContext, id: string, move: TicketMove): Promise<Ticket> {
  const { db, org, member, now } = ctx;
  const { status, note } = move;
  const ticket = await findTicket(ctx, id, { lock: true });
  if (!allows(TICKET_TRANSITIONS, ticket.status, status)) {
    throw conflict(`tickets.wrongMove.${ticket.status}`);
  }
  if (!ticketMoves(ticket, member).includes(status)) throw forbidden('tickets.adminsMove');

  const version = ticket.version + 1;
  const resolvedAt = { open: null, in_progress: null, resolved: now, closed: ticket.resolvedAt };
  await Promise.all([
    db
      .updateTable('tickets')
      .set({ status, version, resolvedAt: resolvedAt[status] })
      .where('orgId', '=', org.id)
      .where('id', '=', id)
      .execute(),
    db
      .insertInto('ticketEvents')
      .values({ orgId: org.id, ticketId: id, version, status, note, at: now, memberId: member.id })
      .execute(),
    announce(ctx, ticket, move),
  ]);
  return getTicket(ctx, id);
}
