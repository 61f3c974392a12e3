import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, problem } from '../core';
import { accountType } from './accounts';
import { endsInOrder, period } from './period';

/** In place of a department's id: the lines that have none. */
export const NO_DEPARTMENT = 'none';
export const departmentFilter = field.optional(
  z.union([z.literal(NO_DEPARTMENT), field.id], 'common.notAnId'),
);

/** For one account with its sub-accounts, or for every account of a type. */
export const ledgerQuery = listQuery
  .omit({ q: true })
  .extend({
    ...period,
    accountId: field.id.optional(),
    type: accountType.optional(),
    departmentId: departmentFilter,
    latestFirst: field.flag.optional(),
  })
  .check(endsInOrder)
  .refine(
    ({ accountId, type }) => !accountId !== !type,
    problem('books.accountOrType', { path: ['accountId'] }),
  );
export type LedgerQuery = z.output<typeof ledgerQuery>;

export const ledgerLine = z.object({
  id: out.id,
  entryId: out.id,
  number: z.string(),
  date: out.day,
  reference: z.string(),
  memo: z.string().nullable(),
  accountId: out.id,
  accountCode: z.string(),
  accountName: z.string(),
  departmentName: z.string().nullable(),
  debit: out.money,
  credit: out.money,
  /** After this line. */
  balance: out.money,
});
export type LedgerLine = z.output<typeof ledgerLine>;

/** The four figures are those of the whole period, on every page. */
export const ledgerPage = pageOf(ledgerLine).extend({
  opening: out.money,
  debit: out.money,
  credit: out.money,
  closing: out.money,
});
export type LedgerPage = z.output<typeof ledgerPage>;

export const ledgerApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/ledger',
    access: 'accounts.read',
    summary: 'List the posted lines of an account or a type, with a running balance',
    query: ledgerQuery,
    reply: ledgerPage,
  }),
};
