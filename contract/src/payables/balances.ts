import * as z from 'zod';
import { endsInOrder, period, SOURCE_KINDS } from '../books';
import { endpoint, field, listQuery, out, pageOf } from '../core';
import { AGES } from './rules';

export const MAX_STATEMENT_LINES = 5000;

export const agedBalance = z.object({
  notDue: out.money,
  upTo30: out.money,
  upTo60: out.money,
  upTo90: out.money,
  over90: out.money,
  /** 0 or below. */
  credit: out.money,
  balance: out.money,
});
export type AgedBalance = z.output<typeof agedBalance>;

export const agedPayables = z.object({
  asOf: out.day,
  /** Suppliers with an open order, the largest balance first. */
  rows: z.array(agedBalance.extend({ supplierId: out.id, supplierName: z.string() })),
  totals: agedBalance,
  /** What stands on the payables account without a supplier, such as an opening balance. */
  unassigned: out.money,
  accountId: out.id.nullable(),
  accountBalance: out.money,
});
export type AgedPayables = z.output<typeof agedPayables>;

export const billQuery = listQuery.extend({
  supplierId: field.id.optional(),
  age: z.enum(AGES).optional(),
});
export type BillQuery = z.output<typeof billQuery>;

/** A posted order that isn't settled. It has the order's id and number. */
export const bill = z.object({
  id: out.id,
  number: z.string(),
  supplierId: out.id,
  supplierName: z.string(),
  invoiceNumber: z.string().nullable(),
  dueDate: out.day,
  age: z.enum(AGES),
  owed: out.money,
});
export type Bill = z.output<typeof bill>;

export const statementLine = z.object({
  entryId: out.id,
  entryNumber: z.string(),
  date: out.day,
  kind: z.enum(SOURCE_KINDS),
  /** Whether it undoes an earlier entry of that kind. */
  reversal: z.boolean(),
  orderId: out.id,
  orderNumber: z.string(),
  invoiceNumber: z.string().nullable(),
  /** Above 0 where it raises what is owed. */
  amount: out.money,
  balance: out.money,
});
export type StatementLine = z.output<typeof statementLine>;

export const supplierStatement = z.object({
  supplierName: z.string(),
  from: out.day.nullable(),
  to: out.day.nullable(),
  opening: out.money,
  lines: z.array(statementLine),
  closing: out.money,
});
export type SupplierStatement = z.output<typeof supplierStatement>;

/** What a supplier has charged for an item, over the orders on which it arrived. */
export const pricePaid = z.object({
  itemId: out.id,
  sku: z.string(),
  itemName: z.string(),
  unit: z.string(),
  lastPrice: out.price,
  lowestPrice: out.price,
  highestPrice: out.price,
  lastOrderId: out.id,
  lastOrderNumber: z.string(),
  lastReceivedOn: out.day,
});
export type PricePaid = z.output<typeof pricePaid>;

export const payablesApi = {
  aged: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/payables',
    access: 'payables.keep',
    summary: 'Report what is owed, by supplier and by age',
    reply: agedPayables,
  }),
  bills: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/payables',
    access: 'payables.keep',
    summary: 'List the orders that are still to settle, the earliest due first',
    query: billQuery,
    reply: pageOf(bill),
  }),
  balance: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/suppliers/:id/balance',
    access: 'suppliers.read',
    summary: 'Read what is owed to a supplier, by age',
    reply: agedBalance,
  }),
  statement: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/suppliers/:id/statement',
    access: 'suppliers.read',
    summary: "Report a supplier's postings, with a running balance",
    query: z.object(period).check(endsInOrder),
    reply: supplierStatement,
  }),
  prices: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/suppliers/:id/prices',
    access: 'suppliers.read',
    summary: 'List the prices paid to a supplier, the latest delivery first',
    query: listQuery,
    reply: pageOf(pricePaid),
  }),
};
