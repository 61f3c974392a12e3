import * as z from 'zod';
import { endpoint, out } from '../core';

const countName = z.enum([
  'toDecide',
  'drafts',
  'accounts',
  'budgetLines',
  'overBudget',
  'myOpenRequests',
  'toOrder',
  'toReceive',
  'lateOrders',
  'suppliers',
  'overdueBills',
  'items',
  'lowStock',
  'warehouses',
  'openCounts',
  'activeEmployees',
  'onLeaveToday',
  'unrecordedToday',
  'myPendingLeave',
  'toScore',
  'openTickets',
  'members',
  'invited',
  'departments',
]);
export type CountName = z.output<typeof countName>;

/** Holds only what the caller's role may know. */
export const overview = z.object({
  counts: z.partialRecord(countName, z.int()),
  /** Income less spending in this fiscal year. */
  surplus: out.money.optional(),
  owed: out.money.optional(),
  budgetLeft: out.money.optional(),
  budgetUsedPercent: out.quantity.nullish(),
});
export type Overview = z.output<typeof overview>;

export const overviewApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/home',
    access: 'member',
    summary: "Home's figures and counts",
    reply: overview,
  }),
};
