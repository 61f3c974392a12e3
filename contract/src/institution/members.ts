import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, ROLES, type Transitions } from '../core';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const MEMBER_TRANSITIONS = {
  edit: ['invited', 'active'],
  resend: ['invited'],
  remove: ['invited', 'active'],
  inviteAgain: ['removed'],
} satisfies Transitions<MemberStatus>;
export type MemberAction = keyof typeof MEMBER_TRANSITIONS;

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
  /** Until when a waiting invitation can be accepted. */
  invitationExpiresAt: out.instant.nullable(),
  version: z.int(),
});
export type Member = z.output<typeof member>;

export const invitationInput = z.object({
  email: field.email,
  role: z.enum(ROLES),
  departmentId: field.optional(field.id),
});
export type InvitationInput = z.output<typeof invitationInput>;

export const memberChanges = field.changesTo(
  invitationInput.omit({ email: true }).extend({ employeeId: field.optional(field.id) }),
);
export type MemberChanges = z.output<typeof memberChanges>;

/** Removed members are listed only when asked for, by `status` or `withRemoved`. */
export const memberQuery = listQuery.extend({
  status: z.enum(MEMBER_STATUSES).optional(),
  withRemoved: field.flag.optional(),
  role: z.enum(ROLES).optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/members',
    access: 'people.keep',
    summary: 'List members and invitations',
    query: memberQuery,
    reply: pageOf(member),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/members/:id',
    access: 'people.keep',
    summary: 'Read a member',
    reply: member,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/members',
    access: 'administer',
    summary: 'Invite someone by e-mail, or a removed member again',
    body: invitationInput,
    reply: member,
    status: 201,
  }),
  resend: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/members/:id/resend',
    access: 'administer',
    summary: 'Mail a new invitation in place of the last',
    reply: member,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/members/:id',
    access: 'administer',
    summary: "Change a member's role, department or employee record",
    body: memberChanges,
    reply: member,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/orgs/:orgId/members/:id',
    access: 'administer',
    summary: 'Remove a member, or revoke an invitation',
    reply: member,
  }),
};
