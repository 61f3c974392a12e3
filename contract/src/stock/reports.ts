import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, type Report } from '../core';

export const stockValueQuery = z.object({ warehouseId: field.optional(field.id) });
export type StockValueQuery = z.output<typeof stockValueQuery>;

export const stockValue = z.object({
  day: out.day,
  rows: z.array(
    z.object({
      warehouseId: out.id,
      warehouseName: z.string(),
      items: z.int(),
      /** Items without a purchase price, which add nothing to the value. */
      unpriced: z.int(),
      value: out.money,
    }),
  ),
  total: out.money,
});
export type StockValue = z.output<typeof stockValue>;

/** To today, and from the start of that day's fiscal year, unless given. */
export const stockUseQuery = z.object({
  from: field.optional(field.day),
  to: field.optional(field.day),
});
export type StockUseQuery = z.output<typeof stockUseQuery>;

export const stockUse = z.object({
  from: out.day,
  to: out.day,
  rows: z.array(
    z.object({
      departmentId: out.id.nullable(),
      departmentName: z.string().nullable(),
      issues: z.int(),
      unpriced: z.int(),
      value: out.money,
    }),
  ),
  total: out.money,
});
export type StockUse = z.output<typeof stockUse>;

export const usedItemQuery = listQuery.extend({
  ...stockUseQuery.shape,
  /** Without it, the issues that named no department. */
  departmentId: field.optional(field.id),
});
export type UsedItemQuery = z.output<typeof usedItemQuery>;

export const usedItem = z.object({
  id: out.id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  qty: out.quantity,
  value: out.money.nullable(),
});
export type UsedItem = z.output<typeof usedItem>;

export const stockReportsApi = {
  value: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/stock-value',
    access: 'stock.value',
    summary: 'Stock value by warehouse, at the last purchase price',
    query: stockValueQuery,
    reply: stockValue,
  }),
  use: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/stock-use',
    access: 'stock.value',
    summary: 'Stock issued to each department, at the last purchase price when it was issued',
    query: stockUseQuery,
    reply: stockUse,
  }),
  usedItems: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/stock-use/items',
    access: 'stock.value',
    summary: 'List the items issued to one department',
    query: usedItemQuery,
    reply: pageOf(usedItem),
  }),
};

export const stockValueReport: Report<typeof stockReportsApi.value> = {
  endpoint: stockReportsApi.value,
  title: 'stock.report.value',
  tabulate: ({ day, rows, total }, say) => ({
    subtitle: say('stock.report.valuedOn', { day }),
    columns: [
      { title: say('stock.column.warehouse'), kind: 'text' },
      { title: say('stock.column.items'), kind: 'quantity' },
      { title: say('stock.column.unpriced'), kind: 'quantity' },
      { title: say('stock.column.value'), kind: 'money' },
    ],
    rows: [
      ...rows.map((row) => ({
        cells: [row.warehouseName, String(row.items), String(row.unpriced), row.value],
      })),
      { kind: 'total', cells: [say('stock.report.total'), null, null, total] },
    ],
  }),
};

export const stockUseReport: Report<typeof stockReportsApi.use> = {
  endpoint: stockReportsApi.use,
  title: 'stock.report.use',
  tabulate: ({ from, to, rows, total }, say) => ({
    subtitle: say('stock.report.period', { from, to }),
    columns: [
      { title: say('stock.column.department'), kind: 'text' },
      { title: say('stock.column.issues'), kind: 'quantity' },
      { title: say('stock.column.unpriced'), kind: 'quantity' },
      { title: say('stock.column.value'), kind: 'money' },
    ],
    rows: [
      ...rows.map((row) => ({
        cells: [
          row.departmentName ?? say('stock.report.noDepartment'),
          String(row.issues),
          String(row.unpriced),
          row.value,
        ],
      })),
      { kind: 'total', cells: [say('stock.report.total'), null, null, total] },
    ],
  }),
};
