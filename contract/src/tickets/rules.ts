import { allows, can, type Role, type Transitions } from '../core';

export const TICKET_KINDS = ['maintenance', 'upgrade'] as const;
export const TICKET_PRIORITIES = ['low', 'medium', 'high'] as const;
export const TICKET_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** A move is named by the status that it leads to. */
export const TICKET_TRANSITIONS: Transitions<TicketStatus, TicketStatus | 'edit'> = {
  in_progress: ['open'],
  resolved: ['in_progress'],
  closed: ['resolved'],
  open: ['resolved'],
  edit: ['open', 'in_progress'],
};

/** Where a member may take a ticket. Administrators do the work; its author judges the result. */
export function ticketMoves(
  ticket: { status: TicketStatus; createdBy: string },
  member: { id: string; role: Role },
): TicketStatus[] {
  const judges = ticket.createdBy === member.id && ticket.status === 'resolved';
  if (!judges && !can(member.role, 'administer')) return [];
  return TICKET_STATUSES.filter((to) => allows(TICKET_TRANSITIONS, ticket.status, to));
}
