import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const ACTIVITY_MODULES = [
  'books',
  'budget',
  'purchases',
  'suppliers',
  'payables',
  'stock',
  'people',
  'performance',
  'imports',
  'institution',
] as const;
export type ActivityModule = (typeof ACTIVITY_MODULES)[number];

export const activityQuery = listQuery.extend({
  memberId: field.optional(field.id),
  module: field.optional(z.enum(ACTIVITY_MODULES)),
  from: field.optional(field.day),
  to: field.optional(field.day),
});
export type ActivityQuery = z.output<typeof activityQuery>;

export const activity = z.object({
  id: out.id,
  at: out.instant,
  memberId: out.id,
  memberName: z.string(),
  module: z.string(),
  /** A sentence in the reader's language. */
  text: z.string(),
  /** The app's address of the record. */
  link: z.string().nullable(),
  before: z.unknown(),
  after: z.unknown(),
});
export type Activity = z.output<typeof activity>;

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/activity',
    access: 'administer',
    summary: 'List the activity log, newest first',
    query: activityQuery,
    reply: pageOf(activity),
  }),
};
