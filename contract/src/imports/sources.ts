import type * as z from 'zod';
import {
  accountsApi,
  balanceSheetReport,
  balanceSummaryReport,
  incomeStatementReport,
  journalApi,
  ledgerApi,
  trialBalanceReport,
} from '../books';
import { budgetApi } from '../budget';
import { field, listQuery, type Endpoint } from '../core';
import { approvalsApi, booksCheckReport } from '../home';
import { activityApi, departmentsApi, membersApi } from '../institution';
import { notificationsApi } from '../notifications';
import { agedPayablesReport, payablesApi, supplierStatementReport } from '../payables';
import { attendanceApi, attendanceReport, employeesApi, leaveApi } from '../people';
import { kpisApi, scoresApi } from '../performance';
import { ordersApi, requestsApi, unpostedReceiptsReport } from '../purchases';
import {
  countsApi,
  itemsApi,
  movementsApi,
  stockReportsApi,
  stockUseReport,
  stockValueReport,
  warehousesApi,
} from '../stock';
import { suppliersApi } from '../suppliers';
import { ticketsApi } from '../tickets';
import type { ImportKind } from './kinds';

export const EXPORTED_LISTS = {
  accounts: accountsApi.chart,
  journal: journalApi.list,
  ledger: ledgerApi.list,
  budget: budgetApi.list,
  unbudgeted: budgetApi.list,
  budgetPostings: budgetApi.postings,
  items: itemsApi.list,
  stock: warehousesApi.list,
  warehouses: warehousesApi.list,
  holdings: warehousesApi.holdings,
  movements: movementsApi.list,
  counts: countsApi.list,
  countLines: countsApi.lines,
  usedItems: stockReportsApi.usedItems,
  requests: requestsApi.list,
  orders: ordersApi.list,
  suppliers: suppliersApi.list,
  bills: payablesApi.bills,
  prices: payablesApi.prices,
  employees: employeesApi.list,
  leave: leaveApi.list,
  attendance: attendanceApi.list,
  attendanceDay: attendanceApi.roster,
  attendanceMonth: attendanceApi.byEmployee,
  employeeAttendance: attendanceApi.ofEmployee,
  kpis: kpisApi.list,
  scores: scoresApi.list,
  teamScores: scoresApi.team,
  approvals: approvalsApi.get,
  tickets: ticketsApi.list,
  members: membersApi.list,
  departments: departmentsApi.list,
  activity: activityApi.list,
  notifications: notificationsApi.list,
};
export type ListName = keyof typeof EXPORTED_LISTS;

/** Filters that a screen applies by itself, to a list that it has read whole. */
export const SCREEN_FILTERS = {
  accounts: { q: listQuery.shape.q },
  budget: { atRisk: field.flag.optional() },
} satisfies Partial<Record<ListName, z.ZodRawShape>>;

export type ScreenFilters<Name> = Name extends keyof typeof SCREEN_FILTERS
  ? z.output<z.ZodObject<(typeof SCREEN_FILTERS)[Name]>>
  : unknown;

export const EXPORTED_REPORTS = {
  balanceSummary: balanceSummaryReport,
  trialBalance: trialBalanceReport,
  incomeStatement: incomeStatementReport,
  balanceSheet: balanceSheetReport,
  booksCheck: booksCheckReport,
  stockValue: stockValueReport,
  stockUse: stockUseReport,
  unpostedReceipts: unpostedReceiptsReport,
  agedPayables: agedPayablesReport,
  supplierStatement: supplierStatementReport,
  attendanceByDepartment: attendanceReport,
};
export type ReportName = keyof typeof EXPORTED_REPORTS;

/** The imports that start from each list. The first is also offered where the list is empty. */
export const IMPORTS_OFFERED = new Map<Endpoint, ImportKind[]>([
  [accountsApi.chart, ['accounts']],
  [journalApi.list, ['journal']],
  [budgetApi.list, ['budget']],
  [itemsApi.list, ['items', 'stock']],
  [warehousesApi.list, ['stock']],
  [movementsApi.list, ['stock']],
  [suppliersApi.list, ['suppliers']],
  [employeesApi.list, ['employees']],
]);
