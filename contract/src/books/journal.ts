import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, problem } from '../core';
import { ENTRY_STATUSES, SOURCE_KINDS, SOURCE_TYPES } from './journal-rules';
import { endsInOrder, period } from './period';

export const MAX_ENTRY_LINES = 2000;

export const entryLineInput = z
  .object({
    accountId: field.id,
    debit: field.optional(field.money('nonNegative')),
    credit: field.optional(field.money('nonNegative')),
    memo: field.optional(field.text(500)),
    departmentId: field.optional(field.id),
  })
  .refine(
    ({ debit, credit }) => !(Number(debit) > 0 && Number(credit) > 0),
    problem('books.bothSides', { path: ['credit'] }),
  );
export type EntryLineInput = z.output<typeof entryLineInput>;

export const entryInput = z.object({
  date: field.day,
  reference: field.text(200),
  /** A draft unless given. */
  status: z.enum(['draft', 'posted']).optional(),
  lines: z.array(entryLineInput).min(1).max(MAX_ENTRY_LINES),
});
export type EntryInput = z.output<typeof entryInput>;

export const entryChanges = field.changesTo(entryInput);
export type EntryChanges = z.output<typeof entryChanges>;

export const reversalInput = z.object({
  date: field.optional(field.day),
  /** Becomes the reversal's reference. */
  reason: field.optional(field.text(200)),
});
export type ReversalInput = z.output<typeof reversalInput>;

export const openingBalancesInput = z.object({
  date: field.day,
  /** Each amount is a balance as the chart shows it, so that an overdraft is negative. */
  balances: z
    .array(z.object({ accountId: field.id, amount: field.optional(field.money('any')) }))
    .max(MAX_ENTRY_LINES - 1),
  /** Takes the difference between what is owned and what is owed. */
  equityAccountId: field.optional(field.id),
});
export type OpeningBalancesInput = z.output<typeof openingBalancesInput>;

export const journalQuery = listQuery
  .extend({
    ...period,
    status: z.enum(ENTRY_STATUSES).optional(),
    sourceType: z.enum(SOURCE_TYPES).optional(),
    sourceId: field.optional(field.id),
    accountId: field.optional(field.id),
  })
  .check(endsInOrder);
export type JournalQuery = z.output<typeof journalQuery>;

export const entrySummary = z.object({
  id: out.id,
  orgId: out.id,
  /** Given at posting. */
  number: z.string().nullable(),
  date: out.day,
  reference: z.string(),
  status: z.enum(ENTRY_STATUSES),
  sourceType: z.enum(SOURCE_TYPES),
  sourceKind: z.enum(SOURCE_KINDS).nullable(),
  /** The order of a purchase entry, or the entry that a reversal undoes. */
  sourceId: out.id.nullable(),
  sourceNumber: z.string().nullable(),
  /** The sum of the debits. */
  total: out.money,
  postedBy: out.id.nullable(),
  version: z.int(),
});
export type EntrySummary = z.output<typeof entrySummary>;

export const entryLine = z.object({
  id: out.id,
  entryId: out.id,
  accountId: out.id,
  accountCode: z.string(),
  accountName: z.string(),
  debit: out.money,
  credit: out.money,
  memo: z.string().nullable(),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  supplierId: out.id.nullable(),
});
export type EntryLine = z.output<typeof entryLine>;

export const entry = entrySummary.extend({
  postedByName: z.string().nullable(),
  postedAt: out.instant.nullable(),
  reversalId: out.id.nullable(),
  reversalNumber: z.string().nullable(),
  lines: z.array(entryLine),
});
export type Entry = z.output<typeof entry>;

export const journalApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/journal',
    access: 'books.keep',
    summary: 'List entries, latest first; q searches number, reference, memo and amount',
    query: journalQuery,
    reply: pageOf(entrySummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/journal/:id',
    access: 'books.keep',
    summary: 'Read an entry with its lines',
    reply: entry,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/journal',
    access: 'books.keep',
    summary: 'Save a draft, or post an entry at once',
    body: entryInput,
    reply: entry,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/journal/:id',
    access: 'books.keep',
    summary: 'Change a draft, and post it if the status says so',
    body: entryChanges,
    reply: entry,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/orgs/:orgId/journal/:id',
    access: 'books.keep',
    summary: 'Delete a draft',
    reply: out.nothing,
  }),
  post: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/journal/:id/post',
    access: 'books.keep',
    summary: 'Post a draft',
    body: z.object({ version: field.version.optional() }),
    reply: entry,
  }),
  reverse: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/journal/:id/reverse',
    access: 'books.keep',
    summary: 'Reverse a posted entry; replies with the reversal',
    body: reversalInput,
    reply: entry,
  }),
  postOpeningBalances: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/journal/opening-balances',
    access: 'books.keep',
    summary: 'Post opening balances as one entry',
    body: openingBalancesInput,
    reply: entry,
    status: 201,
  }),
};
