import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, type Transitions } from '../core';

export const COUNT_STATUSES = ['open', 'posted', 'cancelled'] as const;
export type CountStatus = (typeof COUNT_STATUSES)[number];

export type CountAction = 'enter' | 'post' | 'cancel';
export const countTransitions: Transitions<CountStatus, CountAction> = {
  enter: ['open'],
  post: ['open'],
  cancel: ['open'],
};

export const COUNT_LINE_FILTERS = ['uncounted', 'counted', 'differences', 'recount'] as const;
export type CountLineFilter = (typeof COUNT_LINE_FILTERS)[number];

const MAX_ENTRIES = 1000;

export const countInput = z.object({ warehouseId: field.id });

export const countEntry = z.object({
  itemId: field.id,
  /** Blank takes the item back to "not counted". */
  countedQty: field.optional(field.quantity('nonNegative')),
});
export type CountEntry = z.output<typeof countEntry>;

export const countEntries = z.object({ lines: z.array(countEntry).min(1).max(MAX_ENTRIES) });

export const countQuery = listQuery.extend({
  status: field.optional(z.enum(COUNT_STATUSES)),
  warehouseId: field.optional(field.id),
});
export type CountQuery = z.output<typeof countQuery>;

export const countLineQuery = listQuery.extend({
  filter: field.optional(z.enum(COUNT_LINE_FILTERS)),
  itemId: field.optional(field.id),
});
export type CountLineQuery = z.output<typeof countLineQuery>;

export const stockCount = z.object({
  id: out.id,
  number: z.string(),
  warehouseId: out.id,
  warehouseName: z.string(),
  status: z.enum(COUNT_STATUSES),
  startedAt: out.instant,
  startedByName: z.string(),
  closedAt: out.instant.nullable(),
  closedByName: z.string().nullable(),
  countedLines: z.int(),
  differingLines: z.int(),
});
export type StockCount = z.output<typeof stockCount>;

export const countWithProgress = stockCount.extend({
  /** Items that the warehouse holds and nobody has counted. 0 once the count is closed. */
  uncountedLines: z.int(),
  recountLines: z.int(),
  /** At the last purchase price. */
  differenceValue: out.money,
});
export type CountWithProgress = z.output<typeof countWithProgress>;

export const countLine = z.object({
  /** The item's. */
  id: out.id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  /** As it was when the item was counted; until then, as it is now. */
  bookQty: out.quantity,
  countedQty: out.quantity.nullable(),
  difference: out.quantity.nullable(),
  /** Posting the difference would take the warehouse below 0. */
  recount: z.boolean(),
});
export type CountLine = z.output<typeof countLine>;

export const countsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/counts',
    access: 'stock.read',
    summary: 'List stock counts, newest first',
    query: countQuery,
    reply: pageOf(stockCount),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/counts/:id',
    access: 'stock.read',
    summary: 'Read a count and how far it has come',
    reply: countWithProgress,
  }),
  lines: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/counts/:id/lines',
    access: 'stock.read',
    summary: "List a count's items; a search also finds those that the warehouse shouldn't hold",
    query: countLineQuery,
    reply: pageOf(countLine),
  }),
  start: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/counts',
    access: 'stock.write',
    summary: 'Start counting a warehouse',
    body: countInput,
    reply: countWithProgress,
    status: 201,
  }),
  enter: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/counts/:id/lines',
    access: 'stock.write',
    summary: 'Enter, change or clear counted quantities',
    body: countEntries,
    reply: countWithProgress,
  }),
  post: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/counts/:id/post',
    access: 'stock.write',
    summary: "Adjust the stock by a count's differences",
    reply: countWithProgress,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/counts/:id/cancel',
    access: 'stock.write',
    summary: 'Close a count without changing the stock',
    reply: countWithProgress,
  }),
};
