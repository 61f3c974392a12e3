import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const itemInput = z.object({
  sku: field.text(64),
  barcode: field.optional(field.text(200)),
  name: field.text(200),
  unit: field.text(30),
  reorderLevel: field.optional(field.quantity('nonNegative')),
  /** Purchases keep this up to date. Give it for stock that was bought before. */
  lastPrice: field.optional(field.price()),
  service: z.boolean().optional(),
});
export type ItemInput = z.output<typeof itemInput>;

export const itemChanges = field.changesTo(itemInput.extend({ archived: z.boolean() }));
export type ItemChanges = z.output<typeof itemChanges>;

export const itemProposal = itemInput.pick({ name: true, unit: true, service: true });
export type ItemProposal = z.output<typeof itemProposal>;

export const itemQuery = listQuery.extend({
  lowStock: field.flag.optional(),
  /** Goods and services are both listed unless this is given. */
  service: field.flag.optional(),
  archived: field.flag.optional(),
  /** Only what this warehouse holds. */
  warehouseId: field.optional(field.id),
});
export type ItemQuery = z.output<typeof itemQuery>;

export const item = z.object({
  id: out.id,
  orgId: out.id,
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  unit: z.string(),
  reorderLevel: out.quantity,
  lastPrice: out.price.nullable(),
  /** Over all warehouses. */
  onHand: out.quantity,
  lowStock: z.boolean(),
  service: z.boolean(),
  proposed: z.boolean(),
  archived: z.boolean(),
  lastMovedAt: out.instant.nullable(),
  version: z.int(),
});
export type Item = z.output<typeof item>;

export const listedItem = item.extend({
  /** Present when the list is of one warehouse. */
  inWarehouse: out.quantity.optional(),
});
export type ListedItem = z.output<typeof listedItem>;

export const itemWithStock = item.extend({
  /** Every warehouse in use that has ever held the item. */
  stock: z.array(
    z.object({
      warehouseId: out.id,
      warehouseName: z.string(),
      location: z.string().nullable(),
      onHand: out.quantity,
    }),
  ),
});
export type ItemWithStock = z.output<typeof itemWithStock>;

export const itemHistory = z.object({
  points: z.array(z.object({ day: out.day, onHand: out.quantity })),
});
export type ItemHistory = z.output<typeof itemHistory>;

export const itemsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/items',
    access: 'member',
    summary: 'List items by name; q searches name, SKU and barcode',
    query: itemQuery,
    reply: pageOf(listedItem),
  }),
  lookup: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/items/lookup',
    access: 'member',
    summary: 'Find the item with a barcode, or else with that SKU',
    query: z.object({ barcode: field.text(2000) }),
    reply: itemWithStock,
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/items/:id',
    access: 'member',
    summary: 'Read an item with its stock in each warehouse',
    reply: itemWithStock,
  }),
  history: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/items/:id/history',
    access: 'stock.read',
    summary: 'What was on hand, week by week, over the last half year',
    reply: itemHistory,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/items',
    access: 'items.write',
    summary: 'Add an item',
    body: itemInput,
    reply: itemWithStock,
    status: 201,
  }),
  propose: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/items/proposals',
    access: 'member',
    summary: 'Propose an item for a purchase request',
    body: itemProposal,
    reply: itemWithStock,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/items/:id',
    access: 'items.write',
    summary: 'Change or archive an item',
    body: itemChanges,
    reply: itemWithStock,
  }),
};
