import {
  accountsApi,
  balanceSheetReport,
  balanceSummaryReport,
  incomeStatementReport,
  journalApi,
  ledgerApi,
  trialBalanceReport,
} from '../books';
import type { Endpoint } from '../core';
import { departmentsApi, membersApi } from '../institution';
import { attendanceApi, attendanceReport, employeesApi, leaveApi } from '../people';
import { kpisApi, scoresApi } from '../performance';
import { suppliersApi } from '../suppliers';
import { ticketsApi } from '../tickets';
import type { ImportKind } from './kinds';

export const EXPORTED_LISTS = {
  accounts: accountsApi.chart,
  journal: journalApi.list,
  ledger: ledgerApi.list,
  suppliers: suppliersApi.list,
  employees: employeesApi.list,
  leave: leaveApi.list,
  attendance: attendanceApi.list,
  attendanceDay: attendanceApi.roster,
  attendanceMonth: attendanceApi.byEmployee,
  kpis: kpisApi.list,
  scores: scoresApi.list,
  teamScores: scoresApi.team,
  tickets: ticketsApi.list,
  members: membersApi.list,
  departments: departmentsApi.list,
};
export type ListName = keyof typeof EXPORTED_LISTS;

export const EXPORTED_REPORTS = {
  balanceSummary: balanceSummaryReport,
  trialBalance: trialBalanceReport,
  incomeStatement: incomeStatementReport,
  balanceSheet: balanceSheetReport,
  attendanceByDepartment: attendanceReport,
};
export type ReportName = keyof typeof EXPORTED_REPORTS;

/** The imports that start from each list. The first is also offered where the list is empty. */
export const IMPORTS_OFFERED = new Map<Endpoint, ImportKind[]>([
  [accountsApi.chart, ['accounts']],
  [journalApi.list, ['journal']],
  [suppliersApi.list, ['suppliers']],
  [employeesApi.list, ['employees']],
]);
