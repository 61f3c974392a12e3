import { decimal, type MessageKey, type Report } from '../core';
import { payablesApi, type AgedBalance, type StatementLine } from './balances';
import { AGES } from './rules';

function agedCells(aged: AgedBalance): (string | null)[] {
  return [...AGES.map((age) => (decimal(aged[age]).eq(0) ? null : aged[age])), aged.balance];
}

export const agedPayablesReport: Report<typeof payablesApi.aged> = {
  endpoint: payablesApi.aged,
  title: 'payables.aged.title',
  tabulate({ asOf, rows, totals, unassigned, accountBalance }, say) {
    return {
      subtitle: say('payables.aged.asOf', { asOf }),
      columns: [
        { title: say('payables.column.supplier'), kind: 'text' },
        ...AGES.map((age) => ({ title: say(`payables.age.${age}`), kind: 'money' as const })),
        { title: say('payables.column.balance'), kind: 'money' },
      ],
      rows: [
        ...rows.map((row) => ({ cells: [row.supplierName, ...agedCells(row)] })),
        { cells: [say('payables.aged.unassigned'), ...AGES.map(() => null), unassigned] },
        {
          kind: 'total',
          cells: [say('payables.aged.total'), ...agedCells({ ...totals, balance: accountBalance })],
        },
      ],
    };
  },
};

export function statementLineTitle({ kind, reversal }: StatementLine): MessageKey {
  return reversal ? `payables.reversed.${kind}` : `payables.posted.${kind}`;
}

export const supplierStatementReport: Report<typeof payablesApi.statement> = {
  endpoint: payablesApi.statement,
  title: 'payables.statement.title',
  tabulate({ supplierName, from, to, opening, lines, closing }, say) {
    const blanks = [null, null, null, null];
    return {
      subtitle: supplierName,
      columns: [
        { title: say('payables.column.date'), kind: 'day' },
        { title: say('payables.column.details'), kind: 'text' },
        { title: say('payables.column.order'), kind: 'text' },
        { title: say('payables.column.invoice'), kind: 'text' },
        { title: say('payables.column.entry'), kind: 'text' },
        { title: say('payables.column.amount'), kind: 'money' },
        { title: say('payables.column.balance'), kind: 'money' },
      ],
      rows: [
        { kind: 'heading', cells: [from, say('payables.statement.opening'), ...blanks, opening] },
        ...lines.map((line) => ({
          cells: [
            line.date,
            say(statementLineTitle(line)),
            line.orderNumber,
            line.invoiceNumber,
            line.entryNumber,
            line.amount,
            line.balance,
          ],
        })),
        { kind: 'total', cells: [to, say('payables.statement.closing'), ...blanks, closing] },
      ],
    };
  },
};
