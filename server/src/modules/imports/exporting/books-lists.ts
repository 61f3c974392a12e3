import { inTreeOrder, searchChart } from '@stewardry/contract/books';
import type { BudgetLine } from '@stewardry/contract/budget';
import { listLedger, readChart } from '#modules/books';
import { listBudgetLines, listLinePostings, readBudgetYear } from '#modules/budget';
import { allOf, everyPage } from '../every-page';
import { paged, pagedWithin, type ListExporters } from './exporter';
import { listJournalLines } from './journal-lines';
import { listTable, type ListColumns } from './list-table';

export const BUDGET_COLUMNS: ListColumns<BudgetLine> = {
  fiscalYear: 'fiscalYear',
  account: 'accountCode',
  accountName: 'accountName',
  department: 'departmentName',
  amount: 'amount',
  actual: 'used',
  committed: 'committed',
  available: 'available',
  usedPercent: 'usedPercent',
};

export const BOOKS_LISTS = {
  accounts: async (ctx, { query }) => {
    const { accounts } = await readChart(ctx, query);
    const found = searchChart(accounts, query.q ?? '');
    return listTable(
      ctx,
      {
        code: 'code',
        name: 'name',
        type: 'type',
        parent: 'parentCode',
        balance: 'balance',
        archived: 'archived',
      },
      [inTreeOrder(accounts).filter(({ id }) => found.has(id))],
    );
  },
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
    supplier: 'supplierName',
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
  budget: async (ctx, { query }) => {
    const lines = await allOf(everyPage((paging) => listBudgetLines(ctx, { ...query, ...paging })));
    const shown = query.atRisk ? lines.filter(({ level }) => level !== 'ok') : lines;
    return listTable(ctx, BUDGET_COLUMNS, [shown]);
  },
  unbudgeted: async (ctx, { query }) =>
    listTable(
      ctx,
      {
        account: 'accountCode',
        accountName: 'accountName',
        actual: 'used',
        committed: 'committed',
      },
      [(await readBudgetYear(ctx, query.fiscalYear)).outside],
    ),
  budgetPostings: pagedWithin(listLinePostings, {
    date: 'date',
    entry: 'number',
    reference: 'reference',
    amount: 'used',
  }),
} satisfies Partial<ListExporters>;
