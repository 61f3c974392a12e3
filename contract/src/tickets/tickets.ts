import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';
import { TICKET_KINDS, TICKET_PRIORITIES, TICKET_STATUSES } from './rules';

const kind = z.enum(TICKET_KINDS);
const priority = z.enum(TICKET_PRIORITIES);
const status = z.enum(TICKET_STATUSES);

export const ticketInput = z.object({
  kind,
  subject: field.text(200),
  /** The asset or module that it is about. */
  asset: field.optional(field.text(120)),
  description: field.exactText(5000).trim(),
  priority,
});
export type TicketInput = z.output<typeof ticketInput>;

export const ticketChanges = field.changesTo(ticketInput);
export type TicketChanges = z.output<typeof ticketChanges>;

export const ticketMove = z.object({ status, note: field.optional(field.text(2000)) });
export type TicketMove = z.output<typeof ticketMove>;

export const ticketQuery = listQuery.extend({
  kind: kind.optional(),
  priority: priority.optional(),
  status: status.optional(),
});
export type TicketQuery = z.output<typeof ticketQuery>;

export const ticket = z.object({
  id: out.id,
  orgId: out.id,
  number: z.string(),
  kind,
  subject: z.string(),
  asset: z.string().nullable(),
  description: z.string(),
  priority,
  status,
  createdBy: out.id,
  createdByName: z.string(),
  createdAt: out.instant,
  resolvedAt: out.instant.nullable(),
  history: z.array(
    z.object({
      status,
      at: out.instant,
      by: out.id,
      byName: z.string(),
      note: z.string().nullable(),
    }),
  ),
  version: z.int(),
});
export type Ticket = z.output<typeof ticket>;

export const ticketsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/tickets',
    access: 'member',
    summary: "List your tickets, or as an administrator everyone's, newest first",
    query: ticketQuery,
    reply: pageOf(ticket),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/tickets/:id',
    access: 'member',
    summary: 'Read a ticket and its history',
    reply: ticket,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/tickets',
    access: 'member',
    summary: 'Raise a ticket',
    body: ticketInput,
    reply: ticket,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/tickets/:id',
    access: 'member',
    summary: "Change a ticket that isn't resolved yet",
    body: ticketChanges,
    reply: ticket,
  }),
  move: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/tickets/:id/status',
    access: 'member',
    summary: 'Start, resolve, close or reopen a ticket',
    body: ticketMove,
    reply: ticket,
  }),
};
