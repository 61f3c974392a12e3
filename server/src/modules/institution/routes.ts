import {
  activityApi,
  departmentsApi,
  invitationsApi,
  membersApi,
  orgsApi,
} from '@stewardry/contract/institution';
import { rawRoute, route, writeOnce, type Route } from '#platform';
import { removeMember, updateMember } from './change-member';
import { createDepartment, getDepartment, listDepartments, updateDepartment } from './departments';
import {
  acceptByCode,
  acceptListed,
  declineListed,
  findInvitation,
  listInvitations,
} from './invitations';
import { inviteMember, resendInvitation } from './invite-member';
import { listActivity } from './list-activity';
import { getMember, listMembers } from './members';
import { createOrg, getOrg, listOrgChoices, listOrgs } from './orgs';
import { updateOrg } from './update-org';

export const institutionRoutes: Route[] = [
  route(orgsApi.choices, listOrgChoices),
  route(orgsApi.list, (ctx, { query }) => listOrgs(ctx, query)),
  route(orgsApi.create, (ctx, { body }) => createOrg(ctx, body)),
  route(orgsApi.get, getOrg),
  route(orgsApi.update, (ctx, { body }) => updateOrg(ctx, body)),
  route(activityApi.list, (ctx, { query }) => listActivity(ctx, query)),

  route(membersApi.list, (ctx, { query }) => listMembers(ctx, query)),
  route(membersApi.get, (ctx, { params }) => getMember(ctx, params.id)),
  route(membersApi.invite, (ctx, { body }) => inviteMember(ctx, body)),
  route(membersApi.resend, (ctx, { params }) => resendInvitation(ctx, params.id)),
  route(membersApi.update, (ctx, { params, body }) => updateMember(ctx, params.id, body)),
  route(membersApi.remove, (ctx, { params }) => removeMember(ctx, params.id)),

  route(invitationsApi.preview, (ctx, { query }) => findInvitation(ctx, query.code)),
  route(invitationsApi.list, (ctx, { query }) => listInvitations(ctx, query)),
  route(invitationsApi.acceptListed, (ctx, { params }) => acceptListed(ctx, params.id)),
  route(invitationsApi.decline, (ctx, { params }) => declineListed(ctx, params.id)),
  rawRoute(invitationsApi.accept, async (exchange) => {
    // A retry is known by its key alone, so that nothing made from the code is stored with it.
    const json = await exchange.transact('write', (ctx, { body }) =>
      writeOnce(ctx, exchange.request, null, async () =>
        exchange.serialize(await acceptByCode(ctx, body.code)),
      ),
    );
    await exchange.sendJson(json);
  }),

  route(departmentsApi.list, (ctx, { query }) => listDepartments(ctx, query)),
  route(departmentsApi.get, (ctx, { params }) => getDepartment(ctx, params.id)),
  route(departmentsApi.create, (ctx, { body }) => createDepartment(ctx, body)),
  route(departmentsApi.update, (ctx, { params, body }) => updateDepartment(ctx, params.id, body)),
];
