import {
  departmentsApi,
  invitationsApi,
  membersApi,
  orgsApi,
} from '@stewardry/contract/institution';
import { route, type Route } from '#platform';
import { createDepartment, getDepartment, listDepartments, updateDepartment } from './departments';
import { acceptInvitation, inviteMember } from './invitations';
import { getMember, listMembers } from './members';
import { createOrg, getOrg, listOrgs } from './orgs';

export const institutionRoutes: Route[] = [
  route(orgsApi.list, (ctx, { query }) => listOrgs(ctx, query)),
  route(orgsApi.create, (ctx, { body }) => createOrg(ctx, body)),
  route(orgsApi.get, getOrg),

  route(membersApi.list, (ctx, { query }) => listMembers(ctx, query)),
  route(membersApi.get, (ctx, { params }) => getMember(ctx, params.id)),
  route(membersApi.invite, (ctx, { body }) => inviteMember(ctx, body)),
  route(invitationsApi.accept, (ctx, { body }) => acceptInvitation(ctx, body.code)),

  route(departmentsApi.list, (ctx, { query }) => listDepartments(ctx, query)),
  route(departmentsApi.get, (ctx, { params }) => getDepartment(ctx, params.id)),
  route(departmentsApi.create, (ctx, { body }) => createDepartment(ctx, body)),
  route(departmentsApi.update, (ctx, { params, body }) => updateDepartment(ctx, params.id, body)),
];
