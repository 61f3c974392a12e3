import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';
import { BUDGET_LEVELS } from './rules';

export const budgetLineInput = z.object({
  fiscalYear: field.fiscalYear,
  accountId: field.id,
  departmentId: field.optional(field.id),
  amount: field.money('nonNegative'),
  /** Kept with the revision. */
  note: field.optional(field.text(500)),
});
export type BudgetLineInput = z.output<typeof budgetLineInput>;

export const budgetLineChanges = field.changesTo(budgetLineInput);
export type BudgetLineChanges = z.output<typeof budgetLineChanges>;

export const budgetCopyInput = z.object({
  /** The year to fill from the one before it. */
  fiscalYear: field.fiscalYear,
  percentChange: field.optional(field.exactDecimal('any', 3, () => 2)),
});
export type BudgetCopyInput = z.output<typeof budgetCopyInput>;

const yearQuery = z.object({ fiscalYear: field.fiscalYear.optional() });
export const budgetQuery = listQuery.extend(yearQuery.shape);
export type BudgetQuery = z.output<typeof budgetQuery>;

const ofAccount = z.object({ accountId: out.id, accountCode: z.string(), accountName: z.string() });

export const budgetLine = ofAccount.extend({
  id: out.id,
  orgId: out.id,
  fiscalYear: z.int(),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  income: z.boolean(),
  amount: out.money,
  /** Debits less credits. */
  actual: out.money,
  /** What was spent, or on an income line received: `actual`, with the sign that people expect. */
  used: out.money,
  committed: out.money,
  available: out.money,
  usedPercent: out.quantity.nullable(),
  level: z.enum(BUDGET_LEVELS),
  version: z.int(),
});
export type BudgetLine = z.output<typeof budgetLine>;

export const budgetYear = z.object({
  fiscalYear: z.int(),
  lines: z.array(budgetLine),
  /** What no line takes: "Unassigned" on an account that has lines, and otherwise unbudgeted. */
  outside: z.array(ofAccount.extend({ used: out.money, committed: out.money })),
  /** The sums of the lines other than income. */
  spending: budgetLine.pick({
    amount: true,
    used: true,
    committed: true,
    available: true,
    usedPercent: true,
    level: true,
  }),
});
export type BudgetYear = z.output<typeof budgetYear>;

export const budgetLineDetail = budgetLine.extend({
  months: z.array(z.object({ month: out.day, used: out.money })),
  revisions: z.array(
    z.object({
      amount: out.money,
      note: z.string().nullable(),
      byName: z.string(),
      at: out.instant,
    }),
  ),
  /** The 100 largest. */
  commitments: z.array(
    z.object({ kind: z.string(), documentId: out.id, number: z.string(), amount: out.money }),
  ),
});
export type BudgetLineDetail = z.output<typeof budgetLineDetail>;

export const budgetPosting = z.object({
  id: out.id,
  entryId: out.id,
  number: z.string().nullable(),
  date: out.day,
  reference: z.string(),
  orderId: out.id.nullable(),
  used: out.money,
});
export type BudgetPosting = z.output<typeof budgetPosting>;

export const budgetApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/budget',
    access: 'budget.read',
    summary: 'List the lines of a fiscal year, by default the current one',
    query: budgetQuery,
    reply: pageOf(budgetLine),
  }),
  year: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/budget/year',
    access: 'budget.read',
    summary: 'A whole fiscal year, with what was spent outside its lines',
    query: yearQuery,
    reply: budgetYear,
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/budget/:id',
    access: 'member',
    summary: 'Read a line with its months, revisions and commitments',
    reply: budgetLineDetail,
  }),
  postings: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/budget/:id/postings',
    access: 'budget.readAll',
    summary: 'List the postings behind a line, newest first',
    query: listQuery,
    reply: pageOf(budgetPosting),
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/budget',
    access: 'budget.write',
    summary: 'Add a line',
    body: budgetLineInput,
    reply: budgetLine,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/budget/:id',
    access: 'budget.write',
    summary: 'Revise a line',
    body: budgetLineChanges,
    reply: budgetLine,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/orgs/:orgId/budget/:id',
    access: 'budget.write',
    summary: 'Delete a line',
    reply: out.nothing,
  }),
  copy: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/budget/copy',
    access: 'budget.write',
    summary: "Copy the previous year's lines that a year doesn't have yet",
    body: budgetCopyInput,
    reply: z.object({ created: z.int() }),
  }),
};
