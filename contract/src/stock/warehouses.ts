import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const warehouseInput = z.object({
  name: field.text(120),
  location: field.optional(field.text(200)),
});
export type WarehouseInput = z.output<typeof warehouseInput>;

export const warehouseChanges = field.changesTo(warehouseInput.extend({ archived: z.boolean() }));
export type WarehouseChanges = z.output<typeof warehouseChanges>;

export const warehouseQuery = listQuery.extend({ archived: field.flag.optional() });
export type WarehouseQuery = z.output<typeof warehouseQuery>;

export const warehouse = z.object({
  id: out.id,
  orgId: out.id,
  name: z.string(),
  location: z.string().nullable(),
  archived: z.boolean(),
  openCountId: out.id.nullable(),
  version: z.int(),
});
export type Warehouse = z.output<typeof warehouse>;

export const holding = z.object({
  /** The item's. */
  id: out.id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  warehouseName: z.string(),
  onHand: out.quantity,
  lowStock: z.boolean(),
  lastPrice: out.price.nullable(),
  value: out.money.nullable(),
});
export type Holding = z.output<typeof holding>;

export const warehousesApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/warehouses',
    access: 'stock.value',
    summary: 'List warehouses',
    query: warehouseQuery,
    reply: pageOf(warehouse),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/warehouses/:id',
    access: 'stock.value',
    summary: 'Read a warehouse',
    reply: warehouse,
  }),
  holdings: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/warehouses/:id/stock',
    access: 'stock.value',
    summary: 'List what a warehouse holds, valued at the last purchase price',
    query: listQuery,
    reply: pageOf(holding),
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/warehouses',
    access: 'stock.write',
    summary: 'Add a warehouse',
    body: warehouseInput,
    reply: warehouse,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/warehouses/:id',
    access: 'stock.write',
    summary: 'Change or archive a warehouse',
    body: warehouseChanges,
    reply: warehouse,
  }),
};
