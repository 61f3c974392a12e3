import {
  accountsApi,
  booksApi,
  journalApi,
  ledgerApi,
  reportsApi,
} from '@stewardry/contract/books';
import { route, type Route } from '#platform';
import { listAccounts, readChart, showAccount } from './accounts';
import { balanceSheet } from './balance-sheet';
import { balanceSummary } from './balance-summary';
import { createAccount, deleteAccount, updateAccount } from './change-accounts';
import { incomeStatement } from './income-statement';
import { listEntries } from './journal';
import { getEntry } from './read-entry';
import { listLedger } from './ledger';
import { postOpeningBalances } from './opening-balances';
import { choosePayablesAccount } from './payables-account';
import { lockBooks, reopenBooks } from './period-lock';
import { reverseEntry } from './reverse-entry';
import { deleteDraft, reviseDraft, saveEntry } from './save-entry';
import { getBooksSettings } from './settings';
import { addStarterChart } from './starter-chart';
import { trialBalance } from './trial-balance';

export const booksRoutes: Route[] = [
  route(accountsApi.list, (ctx, { query }) => listAccounts(ctx, query)),
  route(accountsApi.chart, (ctx, { query }) => readChart(ctx, query)),
  route(accountsApi.get, (ctx, { params }) => showAccount(ctx, params.id)),
  route(accountsApi.create, (ctx, { body }) => createAccount(ctx, body)),
  route(accountsApi.update, (ctx, { params, body }) => updateAccount(ctx, params.id, body)),
  route(accountsApi.remove, (ctx, { params }) => deleteAccount(ctx, params.id).then(() => ({}))),
  route(accountsApi.addStarterChart, addStarterChart),

  route(journalApi.list, (ctx, { query }) => listEntries(ctx, query)),
  route(journalApi.get, (ctx, { params }) => getEntry(ctx, params.id)),
  route(journalApi.create, (ctx, { body }) => saveEntry(ctx, body)),
  route(journalApi.update, (ctx, { params, body }) => reviseDraft(ctx, params.id, body)),
  route(journalApi.remove, (ctx, { params }) => deleteDraft(ctx, params.id).then(() => ({}))),
  route(journalApi.post, (ctx, { params, body }) =>
    reviseDraft(ctx, params.id, { ...body, status: 'posted' }),
  ),
  route(journalApi.reverse, (ctx, { params, body }) => reverseEntry(ctx, params.id, body)),
  route(journalApi.postOpeningBalances, (ctx, { body }) => postOpeningBalances(ctx, body)),
  route(ledgerApi.list, (ctx, { query }) => listLedger(ctx, query)),

  route(booksApi.settings, getBooksSettings),
  route(booksApi.updateSettings, (ctx, { body }) =>
    choosePayablesAccount(ctx, body.payablesAccountId),
  ),
  route(booksApi.lock, (ctx, { body }) => lockBooks(ctx, body.through)),
  route(booksApi.reopen, (ctx, { body }) => reopenBooks(ctx, body)),

  route(reportsApi.summary, (ctx, { query }) => balanceSummary(ctx, query)),
  route(reportsApi.trialBalance, (ctx, { query }) => trialBalance(ctx, query)),
  route(reportsApi.incomeStatement, (ctx, { query }) => incomeStatement(ctx, query)),
  route(reportsApi.balanceSheet, (ctx, { query }) => balanceSheet(ctx, query)),
];
