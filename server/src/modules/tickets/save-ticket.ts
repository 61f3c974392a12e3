import { allows } from '@stewardry/contract';
import {
  TICKET_TRANSITIONS,
  type Ticket,
  type TicketChanges,
  type TicketInput,
} from '@stewardry/contract/tickets';
import { takeNumber } from '#modules/institution';
import { notify } from '#modules/notifications';
import { conflict, newId, nextVersion, type OrgContext } from '#platform';
import { findTicket, getTicket } from './queries';

export async function raiseTicket(ctx: OrgContext, input: TicketInput): Promise<Ticket> {
  const { db, org, member, now } = ctx;
  const id = newId();
  const number = await takeNumber(ctx, 'TK');
  await db
    .insertInto('tickets')
    .values({ ...input, orgId: org.id, id, number, createdBy: member.id, createdAt: now })
    .execute();
  const ticket = await getTicket(ctx, id);
  await notify(
    ctx,
    { roles: ['admin'], exceptCaller: true },
    {
      text: 'tickets.notice.raised',
      detail: 'tickets.notice.raised.detail',
      params: {
        number,
        subject: ticket.subject,
        author: ticket.createdByName,
        priority: `tickets.priority.${ticket.priority}`,
      },
      link: `/tickets/${id}`,
    },
  );
  return ticket;
}

export async function updateTicket(
  ctx: OrgContext,
  id: string,
  changes: TicketChanges,
): Promise<Ticket> {
  const ticket = await findTicket(ctx, id, { lock: true });
  if (!allows(TICKET_TRANSITIONS, ticket.status, 'edit')) throw conflict('tickets.notEditable');
  await ctx.db
    .updateTable('tickets')
    .set({ ...changes, version: nextVersion(ticket, changes.version) })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  return getTicket(ctx, id);
}
