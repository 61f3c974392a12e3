import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, ROLES } from '../core';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const member = z.object({
  id: out.id,
  orgId: out.id,
  userId: out.id.nullable(),
  email: z.string(),
  /** The person's name, or their address until they give one. */
  name: z.string(),
  role: z.enum(ROLES),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  employeeId: out.id.nullable(),
  status: z.enum(MEMBER_STATUSES),
  version: z.int(),
});
export type Member = z.output<typeof member>;

export const invitationInput = z.object({
  email: field.email,
  role: z.enum(ROLES),
  departmentId: field.optional(field.id),
});
export type InvitationInput = z.output<typeof invitationInput>;

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/members',
    access: 'administer',
    summary: 'List members and invitations',
    query: listQuery.extend({ status: z.enum(MEMBER_STATUSES).optional() }),
    reply: pageOf(member),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/members/:id',
    access: 'administer',
    summary: 'Read a member',
    reply: member,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/members',
    access: 'administer',
    summary: 'Invite someone by e-mail',
    body: invitationInput,
    reply: member,
    status: 201,
  }),
};

export const invitationsApi = {
  accept: endpoint({
    method: 'POST',
    path: '/invitations/accept',
    access: 'user',
    summary: 'Accept an invitation with its mailed code',
    body: z.object({ code: field.text(200) }),
    reply: member,
  }),
};
