import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';
import { ORDER_STATUSES, REQUEST_STATUSES } from './rules';
import { approvalInput, lineItem, linesOf, noteInput, purchaseProgress } from './shared';

export const requestInput = z.object({
  purpose: field.optional(field.text(200)),
  departmentId: field.optional(field.id).describe("The requester's own when left out"),
  expenseAccountId: field.optional(field.id),
  neededBy: field.optional(field.day),
  lines: linesOf(z.object({ itemId: field.id, qty: field.quantity(), estUnitCost: field.price() })),
  submit: z.boolean().optional().describe('Submits the request in the same step'),
});
export type RequestInput = z.output<typeof requestInput>;

export const requestChanges = field.changesTo(requestInput);
export type RequestChanges = z.output<typeof requestChanges>;

export const requestApproval = approvalInput.extend({ expenseAccountId: field.optional(field.id) });
export type RequestApproval = z.output<typeof requestApproval>;

export const requestQuery = listQuery.extend({
  status: z.enum(REQUEST_STATUSES).optional(),
  mine: field.flag.optional(),
});
export type RequestQuery = z.output<typeof requestQuery>;

export const requestLine = lineItem.extend({
  qty: out.quantity,
  estUnitCost: out.price,
  value: out.money,
  onHand: out.quantity,
  proposed: z.boolean(),
});
export type RequestLine = z.output<typeof requestLine>;

export const requestSummary = z.object({
  id: out.id,
  orgId: out.id,
  number: z.string(),
  requesterId: out.id,
  requesterName: z.string(),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  expenseAccountId: out.id.nullable(),
  expenseAccountName: z.string().nullable(),
  purpose: z.string().nullable(),
  neededBy: out.day.nullable(),
  lines: z.array(requestLine),
  estTotal: out.money,
  status: z.enum(REQUEST_STATUSES),
  orderId: out.id.nullable(),
  orderStatus: z.enum(ORDER_STATUSES).nullable(),
  createdAt: out.instant,
  submittedAt: out.instant.nullable(),
  version: z.int(),
});
export type RequestSummary = z.output<typeof requestSummary>;

/** A request without a purpose goes by its first item. */
export function requestTitle({ purpose, lines, number }: RequestSummary): string {
  return purpose ?? lines[0]?.itemName ?? number;
}

export const purchaseRequest = requestSummary.extend({
  ...purchaseProgress.shape,
  selfApproved: z.boolean(),
});
export type PurchaseRequest = z.output<typeof purchaseRequest>;

const onRequest = { method: 'POST', access: 'member', reply: purchaseRequest } as const;

export const requestsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/requests',
    access: 'member',
    summary: 'List the purchase requests you may see, newest first',
    query: requestQuery,
    reply: pageOf(requestSummary),
  }),
  get: endpoint({
    ...onRequest,
    method: 'GET',
    path: '/orgs/:orgId/requests/:id',
    summary: 'Read a purchase request, with its timeline and paper trail',
  }),
  create: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests',
    summary: 'Draft a purchase request',
    body: requestInput,
    status: 201,
  }),
  update: endpoint({
    ...onRequest,
    method: 'PATCH',
    path: '/orgs/:orgId/requests/:id',
    summary: 'Change your draft request',
    body: requestChanges,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/orgs/:orgId/requests/:id',
    access: 'member',
    summary: 'Delete your draft request',
    reply: out.nothing,
  }),
  submit: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/:id/submit',
    summary: 'Submit your request; at or below the threshold this approves it',
  }),
  withdraw: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/:id/withdraw',
    summary: 'Take your submitted request back as a draft',
  }),
  approve: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/:id/approve',
    summary: 'Approve a request',
    body: requestApproval,
  }),
  reject: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/:id/reject',
    summary: 'Reject a request that has no order',
    body: noteInput,
  }),
  copy: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/:id/copy',
    summary: 'Copy a request as a draft of your own',
    status: 201,
  }),
  reorder: endpoint({
    ...onRequest,
    path: '/orgs/:orgId/requests/reorder',
    summary: 'Draft a request for low items, less what is already requested or on order',
    body: z.object({ itemIds: linesOf(field.id).optional() }),
    status: 201,
  }),
};
