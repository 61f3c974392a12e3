import * as z from 'zod';
import {
  decimal,
  endpoint,
  field,
  listQuery,
  out,
  pageOf,
  type Decimal,
  type DecimalLike,
} from '../core';

export const ACCOUNT_TYPES = ['asset', 'liability', 'equity', 'income', 'expense'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];
export const accountType = z.enum(ACCOUNT_TYPES);

export const MAX_ACCOUNTS = 10_000;
export const MAX_ACCOUNT_LEVELS = 12;

/** Turns debits less credits into the balance of an account of this type, and back. */
export function balanceOf(type: AccountType, debitLessCredit: DecimalLike): Decimal {
  const net = decimal(debitLessCredit);
  return type === 'asset' || type === 'expense' ? net : net.neg();
}

export function accountLabel({ code, name }: { code: string; name: string }): string {
  return `${code} ${name}`;
}

export const accountInput = z.object({
  code: field.text(40),
  name: field.text(200),
  type: accountType,
  parentId: field.optional(field.id),
});
export type AccountInput = z.output<typeof accountInput>;

export const accountChanges = field.changesTo(accountInput.extend({ archived: z.boolean() }));
export type AccountChanges = z.output<typeof accountChanges>;

/** Balances are for all time unless a fiscal year is named. */
const balancesQuery = z.object({ fiscalYear: field.fiscalYear.optional() });
export type BalancesQuery = z.output<typeof balancesQuery>;

export const accountQuery = listQuery.extend({
  ...balancesQuery.shape,
  type: accountType.optional(),
  /** Only the accounts that can take postings, or only those that can take sub-accounts. */
  takes: z.enum(['postings', 'children']).optional(),
  archived: field.flag.optional(),
});
export type AccountQuery = z.output<typeof accountQuery>;

export const account = z.object({
  id: out.id,
  orgId: out.id,
  code: z.string(),
  name: z.string(),
  type: accountType,
  parentId: out.id.nullable(),
  parentCode: z.string().nullable(),
  parentName: z.string().nullable(),
  hasChildren: z.boolean(),
  used: z.boolean(),
  archived: z.boolean(),
  version: z.int(),
  /** With its sub-accounts. */
  balance: out.money,
});
export type Account = z.output<typeof account>;

/** Members who may not read the books get the expense accounts alone, without balances. */
export const listedAccount = account.partial({ balance: true });
export type ListedAccount = z.output<typeof listedAccount>;

export const accountsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/accounts',
    access: 'member',
    summary: 'List accounts by code',
    query: accountQuery,
    reply: pageOf(listedAccount),
  }),
  chart: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/accounts/chart',
    access: 'accounts.read',
    summary: 'Read the whole chart of accounts, archived ones included',
    query: balancesQuery,
    reply: z.object({ accounts: z.array(account) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/accounts/:id',
    access: 'member',
    summary: 'Read an account',
    reply: listedAccount,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/accounts',
    access: 'books.keep',
    summary: 'Add an account',
    body: accountInput,
    reply: account,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/accounts/:id',
    access: 'books.keep',
    summary: 'Change, move or archive an account',
    body: accountChanges,
    reply: account,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/orgs/:orgId/accounts/:id',
    access: 'books.keep',
    summary: 'Delete an account that was never used',
    reply: out.nothing,
  }),
  addStarterChart: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/accounts/starter-chart',
    access: 'books.keep',
    summary: 'Fill an empty chart with accounts for an institution, and set the payables account',
    reply: z.object({ created: z.int() }),
    status: 201,
  }),
};
