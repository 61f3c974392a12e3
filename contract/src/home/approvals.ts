import * as z from 'zod';
import { endpoint } from '../core';
import { leave } from '../people';
import { orderSummary, requestSummary } from '../purchases';

export const approvals = z.object({
  requests: z.array(requestSummary),
  orders: z.array(orderSummary),
  leave: z.array(leave),
});
export type Approvals = z.output<typeof approvals>;

export const approvalsApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/approvals',
    access: 'member',
    summary: 'What waits for your decision',
    reply: approvals,
  }),
};
