import * as z from 'zod';
import { endpoint, field, out } from '../core';

/** Each is also the app's address of such records. */
export const SEARCHED_KINDS = [
  'orders',
  'requests',
  'items',
  'suppliers',
  'employees',
  'accounts',
  'budget',
  'journal',
  'warehouses',
  'counts',
  'tickets',
  'members',
] as const;
export type SearchedKind = (typeof SEARCHED_KINDS)[number];

const match = z.object({
  id: out.id,
  title: z.string(),
  details: z.array(z.string().nullable()),
  amount: out.money.optional(),
});
export type Match = z.output<typeof match>;

export const searchResults = z.object({
  groups: z.array(
    z.object({ kind: z.enum(SEARCHED_KINDS), matches: z.array(match), more: z.boolean() }),
  ),
});
export type SearchResults = z.output<typeof searchResults>;

export const searchApi = {
  everything: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/search',
    access: 'member',
    summary: 'The first few matches of each kind that you may see',
    query: z.object({ q: field.text(200) }),
    reply: searchResults,
  }),
};
