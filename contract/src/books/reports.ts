import * as z from 'zod';
import { endpoint, field, out } from '../core';
import { accountType } from './accounts';
import { departmentFilter } from './ledger';
import { endsInOrder, period } from './period';

const periodQuery = z.object(period).check(endsInOrder);
export type PeriodQuery = z.output<typeof periodQuery>;

const shownPeriod = { from: out.day.nullable(), to: out.day.nullable() };

export const trialBalance = z.object({
  ...shownPeriod,
  rows: z.array(
    z.object({
      accountId: out.id,
      code: z.string(),
      name: z.string(),
      /** Opening and closing are debits less credits, whatever the account's type. */
      opening: out.money,
      debit: out.money,
      credit: out.money,
      closing: out.money,
    }),
  ),
  debit: out.money,
  credit: out.money,
});
export type TrialBalance = z.output<typeof trialBalance>;

export const balanceSummary = z.object({
  ...shownPeriod,
  /** These three are at the period's end. */
  assets: out.money,
  liabilities: out.money,
  netAssets: out.money,
  income: out.money,
  spending: out.money,
  surplus: out.money,
  /** From the period's first month with income or spending to its last. */
  months: z.array(
    z.object({ month: out.day, income: out.money, spending: out.money, surplus: out.money }),
  ),
});
export type BalanceSummary = z.output<typeof balanceSummary>;

/** The accounts of one type in tree order, with an amount for each of the statement's columns. */
const statementSection = z.object({
  type: accountType,
  rows: z.array(
    z.object({
      accountId: out.id,
      code: z.string(),
      name: z.string(),
      depth: z.int(),
      hasChildren: z.boolean(),
      amounts: z.array(out.money),
    }),
  ),
  totals: z.array(out.money),
});
export type StatementSection = z.output<typeof statementSection>;

/** The period beside the same days a year before, or with `byDepartment` a column for each. */
const incomeStatementQuery = z
  .object({ ...period, departmentId: departmentFilter, byDepartment: field.flag.optional() })
  .check(endsInOrder);
export type IncomeStatementQuery = z.output<typeof incomeStatementQuery>;

const statementColumn = z.object({
  kind: z.enum(['period', 'previous', 'department']),
  ...shownPeriod,
  /** As the ledger takes it; null for all departments. */
  departmentId: z.string().nullable(),
  departmentName: z.string().nullable(),
});
export type StatementColumn = z.output<typeof statementColumn>;

export const incomeStatement = z.object({
  ...shownPeriod,
  columns: z.array(statementColumn),
  income: statementSection,
  expenses: statementSection,
  surplus: z.array(out.money),
});
export type IncomeStatement = z.output<typeof incomeStatement>;

export const balanceSheet = z.object({
  to: out.day,
  /** The first day of the fiscal year that holds `to`. */
  yearStart: out.day,
  /** The first day of the earliest month in which anything is posted. */
  firstMonth: out.day.nullable(),
  assets: statementSection,
  liabilities: statementSection,
  equity: statementSection,
  earlierSurplus: out.money,
  currentSurplus: out.money,
  /** The equity accounts and both surpluses. */
  totalEquity: out.money,
  liabilitiesAndEquity: out.money,
});
export type BalanceSheet = z.output<typeof balanceSheet>;

export const reportsApi = {
  summary: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/summary',
    access: 'books.keep',
    summary: 'The balance summary, with income against spending by month',
    query: periodQuery,
    reply: balanceSummary,
  }),
  trialBalance: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/trial-balance',
    access: 'books.keep',
    summary: 'The debits and credits of every account without sub-accounts',
    query: periodQuery,
    reply: trialBalance,
  }),
  incomeStatement: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/income-statement',
    access: 'books.keep',
    summary: 'Income and expenses, beside the previous year or by department',
    query: incomeStatementQuery,
    reply: incomeStatement,
  }),
  balanceSheet: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/balance-sheet',
    access: 'books.keep',
    summary: 'Assets, liabilities and equity at the end of a day, by default today',
    query: z.object({ to: period.to }),
    reply: balanceSheet,
  }),
};
