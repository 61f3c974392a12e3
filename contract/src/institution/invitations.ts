import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, ROLES } from '../core';
import { member } from './members';

export const INVITATION_DAYS = 14;

/** An invitation as the invited person sees it. Its id is that of the member to be. */
export const invitation = z.object({
  id: out.id,
  orgName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
});
export type Invitation = z.output<typeof invitation>;

const mailedCode = z.object({ code: field.text(200) });

export const invitationsApi = {
  preview: endpoint({
    method: 'GET',
    path: '/invitations/preview',
    access: 'public',
    summary: 'Read the invitation that a mailed code belongs to',
    query: mailedCode,
    reply: invitation,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/accept',
    access: 'user',
    summary: 'Accept an invitation with its mailed code',
    body: mailedCode,
    reply: member,
  }),
  list: endpoint({
    method: 'GET',
    path: '/invitations',
    access: 'user',
    summary: 'List the invitations that wait for your confirmed address',
    query: listQuery,
    reply: pageOf(invitation),
  }),
  acceptListed: endpoint({
    method: 'POST',
    path: '/invitations/:id/accept',
    access: 'user',
    summary: 'Accept an invitation to your confirmed address',
    reply: member,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/invitations/:id/decline',
    access: 'user',
    summary: 'Decline an invitation to your confirmed address',
    reply: out.nothing,
  }),
};
