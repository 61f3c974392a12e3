import * as z from 'zod';
import {
  CURRENCIES,
  endpoint,
  field,
  isTimeZone,
  listQuery,
  out,
  pageOf,
  problem,
  ROLES,
} from '../core';

export const orgInput = z.object({
  name: field.text(120),
  currency: field
    .text()
    .toUpperCase()
    .refine((code) => CURRENCIES.includes(code), problem('institution.notACurrency')),
  fiscalStartMonth: field.integer(1, 12),
  timeZone: field.text(64).refine(isTimeZone, problem('institution.notATimeZone')).optional(),
});
export type OrgInput = z.output<typeof orgInput>;

export const orgChanges = field.changesTo(
  orgInput.extend({
    address: field.optional(field.text(500)),
    approvalThreshold: field.money('nonNegative'),
  }),
);
export type OrgChanges = z.output<typeof orgChanges>;

/** An institution as its member sees it in the picker. */
export const orgSummary = z.object({
  id: out.id,
  name: z.string(),
  currency: z.string(),
  fiscalStartMonth: z.int(),
  timeZone: z.string(),
  createdAt: out.instant,
  role: z.enum(ROLES),
});
export type OrgSummary = z.output<typeof orgSummary>;

export const org = orgSummary.extend({
  address: z.string().nullable(),
  approvalThreshold: out.money,
  version: z.int(),
  me: z.object({
    memberId: out.id,
    name: z.string(),
    departmentId: out.id.nullable(),
    departmentName: z.string().nullable(),
    employeeId: out.id.nullable(),
    /** The departments whose requests, leave and scores this member decides. */
    approvesFor: z.array(out.id),
  }),
});
export type Org = z.output<typeof org>;

export const orgChoices = z.object({
  currencyNames: z.record(z.string(), z.string()),
  timeZones: z.array(z.string()),
});
export type OrgChoices = z.output<typeof orgChoices>;

export const orgsApi = {
  choices: endpoint({
    method: 'GET',
    path: '/org-choices',
    access: 'user',
    summary: 'Name the currencies and time zones that an institution can have',
    reply: orgChoices,
  }),
  list: endpoint({
    method: 'GET',
    path: '/orgs',
    access: 'user',
    summary: 'List the institutions you belong to',
    query: listQuery,
    reply: pageOf(orgSummary),
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs',
    access: 'user',
    summary: 'Create an institution and become its administrator',
    body: orgInput,
    reply: orgSummary,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId',
    access: 'member',
    summary: 'Read an institution and your place in it',
    reply: org,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId',
    access: 'administer',
    summary: "Change an institution's settings",
    body: orgChanges,
    reply: org,
  }),
};
