import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';
import { receiptInput, returnInput } from './receipts';
import { ORDER_STATUSES } from './rules';
import { approvalInput, lineItem, linesOf, noteInput, purchaseProgress } from './shared';

export const orderFields = z.object({
  supplierId: field.id,
  warehouseId: field.id,
  expenseAccountId: field.id,
  departmentId: field.optional(field.id),
  dueDate: field.optional(field.day),
  note: field.optional(field.text(1000)).describe('Printed on the order, for the supplier'),
  lines: linesOf(z.object({ itemId: field.id, qty: field.quantity(), unitPrice: field.price() })),
});
export type OrderFields = z.output<typeof orderFields>;

/** With a request, the lines, account and department that are left out are the request's. */
export const orderInput = orderFields
  .partial({ expenseAccountId: true, lines: true })
  .extend({ requestId: field.optional(field.id) });
export type OrderInput = z.output<typeof orderInput>;

export const orderChanges = field.changesTo(orderFields);
export type OrderChanges = z.output<typeof orderChanges>;

export const repostingInput = orderFields
  .pick({ expenseAccountId: true, departmentId: true })
  .partial();
export type RepostingInput = z.output<typeof repostingInput>;

export const ORDER_FILTERS = ['toReceive', 'overdue', 'unpaid'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

export const orderQuery = listQuery.extend({
  filter: z.enum(ORDER_FILTERS).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  supplierId: field.optional(field.id),
});
export type OrderQuery = z.output<typeof orderQuery>;

export const orderLine = lineItem.extend({
  id: out.id,
  qty: out.quantity,
  unitPrice: out.price,
  value: out.money,
  receivedQty: out.quantity,
  returnedQty: out.quantity,
});
export type OrderLine = z.output<typeof orderLine>;

export const orderSummary = z.object({
  id: out.id,
  orgId: out.id,
  number: z.string(),
  requestId: out.id.nullable(),
  /** The approved estimate of its request. */
  estimate: out.money.nullable(),
  supplierId: out.id,
  supplierName: z.string(),
  supplierEmail: z.string().nullable(),
  supplierAddress: z.string().nullable(),
  warehouseId: out.id,
  warehouseName: z.string(),
  warehouseLocation: z.string().nullable(),
  expenseAccountId: out.id,
  expenseAccountName: z.string(),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  dueDate: out.day.nullable(),
  note: z.string().nullable(),
  lines: z.array(orderLine),
  total: out.money,
  status: z.enum(ORDER_STATUSES),
  awaitingApproval: z.boolean(),
  submittedByName: z.string().nullable(),
  submittedAt: out.instant.nullable(),
  overdue: z.boolean(),
  sentOn: out.day.nullable(),
  /** Set once it is complete or closed short. */
  postedOn: out.day.nullable(),
  postingReversed: z.boolean(),
  /** The receipt entry that stands. */
  entryId: out.id.nullable(),
  /** The standing receipt entry less the standing return entries. */
  postedAmount: out.money,
  /** Below 0, the supplier owes a refund. */
  owed: out.money,
  createdAt: out.instant,
  version: z.int(),
});
export type OrderSummary = z.output<typeof orderSummary>;

export const order = orderSummary.extend({
  ...purchaseProgress.shape,
  mail: z.object({ to: z.string(), status: z.enum(['queued', 'sent', 'failed']) }).nullable(),
});
export type Order = z.output<typeof order>;

const onOrder = { method: 'POST', access: 'orders.write', reply: order } as const;

export const ordersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/orders',
    access: 'orders.read',
    summary: 'List purchase orders, newest first',
    query: orderQuery,
    reply: pageOf(orderSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/orders/:id',
    access: 'member',
    summary: 'Read an order that your role reads or that you decide, with its paper trail',
    reply: order,
  }),
  create: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders',
    summary: 'Draft an order, from an approved request or directly',
    body: orderInput,
    status: 201,
  }),
  update: endpoint({
    ...onOrder,
    method: 'PATCH',
    path: '/orgs/:orgId/orders/:id',
    summary: 'Change a draft order, which withdraws it from approval',
    body: orderChanges,
  }),
  send: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/send',
    summary: 'Send an order to its supplier, or for approval where it needs that',
  }),
  approve: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/approve',
    access: 'member',
    summary: 'Approve an order, which sends it',
    body: approvalInput,
  }),
  reject: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/reject',
    access: 'member',
    summary: 'Reject an order, which leaves it a draft',
    body: noteInput,
  }),
  mail: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/mail',
    summary: 'Mail a sent order to its supplier again',
  }),
  cancel: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/cancel',
    summary: 'Cancel an order, or close it short if part has arrived',
    body: noteInput,
  }),
  receive: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/receive',
    access: 'orders.receive',
    summary: 'Record a delivery; the last one posts the order',
    body: receiptInput,
  }),
  return: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/return',
    access: 'orders.receive',
    summary: 'Return received goods to the supplier',
    body: returnInput,
  }),
  postAgain: endpoint({
    ...onOrder,
    path: '/orgs/:orgId/orders/:id/post',
    access: 'books.keep',
    summary: 'Post again what was reversed in the journal',
    body: repostingInput,
  }),
};
