import {
  withMinorUnit,
  type Endpoint,
  type InputOf,
  type ReplyOf,
  type Report,
} from '@stewardry/contract';
import { EXPORTED_REPORTS as REPORTS, type ReportName } from '@stewardry/contract/imports';
import type * as z from 'zod';
import { balanceSheet, balanceSummary, incomeStatement, trialBalance } from '#modules/books';
import { getBooksCheck } from '#modules/home';
import { agedPayables, supplierStatement } from '#modules/payables';
import { attendanceByDepartment } from '#modules/people';
import { unpostedReceipts } from '#modules/purchases';
import { getStockUse, getStockValue } from '#modules/stock';
import type { OrgContext } from '#platform';
import { sayFor } from '../run';
import type { Exporter } from './exporter';

/** The same reply and the same table that the app prints. */
function tabulated<E extends Endpoint>(
  report: Report<E>,
  read: (
    ctx: OrgContext,
    query: InputOf<E>['query'],
    params: InputOf<E>['params'],
  ) => Promise<z.input<E['reply']>>,
): Exporter<InputOf<E>> {
  return async (ctx, { query, params }) => {
    const result = await read(ctx, query, params);
    const reply = withMinorUnit(ctx.org.minorUnit, () => report.endpoint.reply.parse(result));
    const { columns, rows } = report.tabulate(reply as ReplyOf<E>, sayFor(ctx));
    return { columns, batches: [rows] };
  };
}

export const REPORT_EXPORTERS: Record<ReportName, Exporter<never>> = {
  balanceSummary: tabulated(REPORTS.balanceSummary, balanceSummary),
  trialBalance: tabulated(REPORTS.trialBalance, trialBalance),
  incomeStatement: tabulated(REPORTS.incomeStatement, incomeStatement),
  balanceSheet: tabulated(REPORTS.balanceSheet, balanceSheet),
  booksCheck: tabulated(REPORTS.booksCheck, getBooksCheck),
  stockValue: tabulated(REPORTS.stockValue, getStockValue),
  stockUse: tabulated(REPORTS.stockUse, getStockUse),
  unpostedReceipts: tabulated(REPORTS.unpostedReceipts, unpostedReceipts),
  agedPayables: tabulated(REPORTS.agedPayables, agedPayables),
  supplierStatement: tabulated(REPORTS.supplierStatement, (ctx, query, { id }) =>
    supplierStatement(ctx, id, query),
  ),
  attendanceByDepartment: tabulated(REPORTS.attendanceByDepartment, attendanceByDepartment),
};
