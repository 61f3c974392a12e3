import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const departmentInput = z.object({
  name: field.text(120),
  managerMemberId: field.optional(field.id),
});
export type DepartmentInput = z.output<typeof departmentInput>;

export const departmentChanges = field.changesTo(departmentInput.extend({ archived: z.boolean() }));
export type DepartmentChanges = z.output<typeof departmentChanges>;

export const departmentQuery = listQuery.extend({ archived: field.flag.optional() });
export type DepartmentQuery = z.output<typeof departmentQuery>;

export const department = z.object({
  id: out.id,
  orgId: out.id,
  name: z.string(),
  managerMemberId: out.id.nullable(),
  managerName: z.string().nullable(),
  archived: z.boolean(),
  version: z.int(),
});
export type Department = z.output<typeof department>;

export const departmentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/departments',
    access: 'member',
    summary: 'List departments',
    query: departmentQuery,
    reply: pageOf(department),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/departments/:id',
    access: 'member',
    summary: 'Read a department',
    reply: department,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/departments',
    access: 'administer',
    summary: 'Add a department',
    body: departmentInput,
    reply: department,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/departments/:id',
    access: 'administer',
    summary: 'Change or archive a department',
    body: departmentChanges,
    reply: department,
  }),
};
