import { decimal, type DocumentRow, type Report, type ReportTable, type Say } from '../core';
import { accountLabel } from './accounts';
import {
  reportsApi,
  type PeriodQuery,
  type StatementColumn,
  type StatementSection,
  type TrialBalance,
} from './reports';

export function periodText({ from, to }: PeriodQuery, say: Say): string {
  if (from && to) return say('books.period.between', { from, to });
  if (from) return say('books.period.from', { from });
  return to ? say('books.period.through', { to }) : say('books.period.all');
}

function moneyColumns(first: string, titles: readonly string[]): ReportTable['columns'] {
  return [
    { title: first, kind: 'text' },
    ...titles.map((title) => ({ title, kind: 'money' as const })),
  ];
}

function accountRows({ type, rows }: StatementSection, say: Say): DocumentRow[] {
  return [
    { kind: 'heading', cells: [say(`books.section.${type}`)] },
    ...rows.map((row): DocumentRow => ({
      kind: row.hasChildren ? 'heading' : undefined,
      depth: row.depth + 1,
      cells: [accountLabel(row), ...row.amounts],
    })),
  ];
}

function sectionRows(section: StatementSection, say: Say): DocumentRow[] {
  const cells = [say(`books.total.${section.type}`), ...section.totals];
  return [...accountRows(section, say), { kind: 'total', cells }];
}

function departmentTitle({ departmentName }: StatementColumn, say: Say): string {
  return departmentName ?? say('books.column.noDepartment');
}

export function statementColumnTitle(column: StatementColumn, say: Say): string {
  return column.kind === 'department'
    ? departmentTitle(column, say)
    : say(`books.column.${column.kind}`);
}

export function hasFigures({ opening, debit, credit }: TrialBalance['rows'][number]): boolean {
  return [opening, debit, credit].some((amount) => !decimal(amount).eq(0));
}

export const balanceSummaryReport: Report<typeof reportsApi.summary> = {
  endpoint: reportsApi.summary,
  title: 'books.report.summary',
  tabulate: (summary, say) => ({
    subtitle: periodText(summary, say),
    columns: moneyColumns(say('books.column.month'), [
      say('books.section.income'),
      say('books.column.spending'),
      say('books.column.net'),
    ]),
    rows: [
      ...summary.months.map(({ month, income, spending, surplus }) => ({
        cells: [say('books.period.month', { month }), income, spending, surplus],
      })),
      {
        kind: 'total',
        cells: [say('books.total.all'), summary.income, summary.spending, summary.surplus],
      },
      { kind: 'heading', cells: [say('books.row.atEnd')] },
      { depth: 1, cells: [say('books.section.asset'), null, null, summary.assets] },
      { depth: 1, cells: [say('books.section.liability'), null, null, summary.liabilities] },
      { kind: 'total', cells: [say('books.row.netAssets'), null, null, summary.netAssets] },
    ],
  }),
};

export const trialBalanceReport: Report<typeof reportsApi.trialBalance> = {
  endpoint: reportsApi.trialBalance,
  title: 'books.report.trialBalance',
  tabulate: (trial, say) => ({
    subtitle: periodText(trial, say),
    columns: [
      { title: say('books.column.code'), kind: 'text' },
      ...moneyColumns(say('books.column.account'), [
        say('books.column.opening'),
        say('books.column.debit'),
        say('books.column.credit'),
        say('books.column.closing'),
      ]),
    ],
    rows: [
      ...trial.rows.filter(hasFigures).map(({ code, name, opening, debit, credit, closing }) => ({
        cells: [code, name, opening, debit, credit, closing],
      })),
      { kind: 'total', cells: [null, say('books.total.all'), null, trial.debit, trial.credit] },
    ],
  }),
};

export const incomeStatementReport: Report<typeof reportsApi.incomeStatement> = {
  endpoint: reportsApi.incomeStatement,
  title: 'books.report.incomeStatement',
  tabulate: (statement, say) => ({
    subtitle: [
      periodText(statement, say),
      ...statement.columns
        .filter(({ kind, departmentId }) => kind === 'period' && departmentId)
        .map((column) => departmentTitle(column, say)),
    ].join(' · '),
    columns: moneyColumns(
      say('books.column.account'),
      statement.columns.map((column) => statementColumnTitle(column, say)),
    ),
    rows: [
      ...sectionRows(statement.income, say),
      ...sectionRows(statement.expenses, say),
      { kind: 'total', cells: [say('books.row.surplus'), ...statement.surplus] },
    ],
  }),
};

export const balanceSheetReport: Report<typeof reportsApi.balanceSheet> = {
  endpoint: reportsApi.balanceSheet,
  title: 'books.report.balanceSheet',
  tabulate: (sheet, say) => ({
    subtitle: say('books.period.at', { to: sheet.to }),
    columns: moneyColumns(say('books.column.account'), [say('books.column.balance')]),
    rows: [
      ...sectionRows(sheet.assets, say),
      ...sectionRows(sheet.liabilities, say),
      ...accountRows(sheet.equity, say),
      { depth: 1, cells: [say('books.row.earlierSurplus'), sheet.earlierSurplus] },
      { depth: 1, cells: [say('books.row.currentSurplus'), sheet.currentSurplus] },
      { kind: 'total', cells: [say('books.total.equity'), sheet.totalEquity] },
      { kind: 'total', cells: [say('books.row.liabilitiesAndEquity'), sheet.liabilitiesAndEquity] },
    ],
  }),
};
