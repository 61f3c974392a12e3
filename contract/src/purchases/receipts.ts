import * as z from 'zod';
import { endpoint, field, out } from '../core';
import { CONSIGNMENT_KINDS } from './rules';
import { lineItem, linesOf, trailDocument } from './shared';

const consignment = z.object({
  date: field.optional(field.day).describe('Today when left out'),
  lines: linesOf(z.object({ lineId: field.id, qty: field.quantity() })),
});

export const receiptInput = consignment.extend({ deliveryNote: field.optional(field.text(60)) });
export type ReceiptInput = z.output<typeof receiptInput>;

export const returnInput = consignment.extend({
  reason: field.optional(field.text(500)),
  warehouseId: field.optional(field.id).describe("The order's when left out"),
});
export type ReturnInput = z.output<typeof returnInput>;

/** A delivery, or a return to the supplier. */
export const receipt = z.object({
  id: out.id,
  kind: z.enum(CONSIGNMENT_KINDS),
  number: z.string(),
  date: out.day,
  deliveryNote: z.string().nullable(),
  reason: z.string().nullable(),
  orderId: out.id,
  supplierId: out.id,
  supplierName: z.string(),
  warehouseId: out.id,
  warehouseName: z.string(),
  lines: z.array(
    lineItem.extend({ lineId: out.id, qty: out.quantity, unitPrice: out.price, value: out.money }),
  ),
  value: out.money,
  recordedByName: z.string(),
  trail: z.array(trailDocument),
});
export type Receipt = z.output<typeof receipt>;

export const unpostedReceipts = z.object({
  to: out.day,
  rows: z.array(
    z.object({
      orderId: out.id,
      number: z.string(),
      supplierName: z.string(),
      expenseAccountName: z.string(),
      lastReceivedOn: out.day,
      postingReversed: z.boolean(),
      value: out.money,
    }),
  ),
  total: out.money,
});
export type UnpostedReceipts = z.output<typeof unpostedReceipts>;

export const receiptsApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/receipts/:id',
    access: 'orders.read',
    summary: 'Read a receipt or a return',
    reply: receipt,
  }),
  unposted: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/unposted-receipts',
    access: 'orders.read',
    summary: 'Goods received and not yet posted, as of a day',
    query: z.object({ to: field.optional(field.day).describe('Today when left out') }),
    reply: unpostedReceipts,
  }),
};
