import * as z from 'zod';
import { endpoint, field, out } from '../core';
import { budgetLine } from './lines';

export const purchaseSubject = z.object({
  requestId: field.optional(field.id),
  orderId: field.optional(field.id),
  /** The account that an approver is choosing for a request. */
  expenseAccountId: field.optional(field.id),
});
export type PurchaseSubject = z.output<typeof purchaseSubject>;

export const affordability = z.object({
  verdict: z.enum(['fits', 'over', 'noAccount', 'noLine']),
  /** The request's estimate or the order's total. */
  cost: out.money,
  /** Its `committed` leaves this purchase out, and its `available` is what would be left. */
  line: budgetLine.nullable(),
});
export type Affordability = z.output<typeof affordability>;

export const affordabilityApi = {
  check: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/budget/check',
    access: 'member',
    summary: 'Whether the budget can bear a request or an order',
    query: purchaseSubject,
    reply: affordability,
  }),
};
