import { inTreeOrder } from '@stewardry/contract/books';
import { listLedger, readChart } from '#modules/books';
import { paged, type ListExporters } from './exporter';
import { listJournalLines } from './journal-lines';
import { listTable } from './list-table';

export const BOOKS_LISTS = {
  accounts: async (ctx, { query }) =>
    listTable(
      ctx,
      {
        code: 'code',
        name: 'name',
        type: 'type',
        parent: 'parentCode',
        balance: 'balance',
        archived: 'archived',
      },
      [inTreeOrder((await readChart(ctx, query)).accounts)],
    ),
  journal: paged(listJournalLines, {
    // A draft has no number yet, and its lines must still be told from the next draft's.
    entry: ({ number, id }) => number ?? `DRAFT-${id.slice(-8).toUpperCase()}`,
    date: 'date',
    reference: 'reference',
    account: 'accountCode',
    accountName: 'accountName',
    debit: 'debit',
    credit: 'credit',
    memo: 'memo',
    department: 'departmentName',
    status: 'status',
    document: 'sourceNumber',
  }),
  ledger: paged(listLedger, {
    date: 'date',
    entry: 'number',
    reference: 'reference',
    account: 'accountCode',
    accountName: 'accountName',
    memo: 'memo',
    department: 'departmentName',
    debit: 'debit',
    credit: 'credit',
    balance: 'balance',
  }),
} satisfies Partial<ListExporters>;
