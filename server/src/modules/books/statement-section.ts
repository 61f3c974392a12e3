import { sum, type Decimal } from '@stewardry/contract';
import {
  balanceOf,
  inTreeOrder,
  rollUp,
  type AccountType,
  type StatementSection,
} from '@stewardry/contract/books';
import type { StoredAccount } from './accounts';

/** One column of a statement: debits less credits for each account that has lines. */
export type Nets = readonly { accountId: string; net: string }[];

export function totalOf(
  accounts: readonly StoredAccount[],
  type: AccountType,
  nets: Nets,
): Decimal {
  const ids = new Set(accounts.filter((account) => account.type === type).map(({ id }) => id));
  const ofType = nets.filter(({ accountId }) => ids.has(accountId));
  return balanceOf(type, sum(ofType.map(({ net }) => net)));
}

export function surplusOf(accounts: readonly StoredAccount[], nets: Nets): Decimal {
  return totalOf(accounts, 'income', nets).minus(totalOf(accounts, 'expense', nets));
}

/** Leaves out the accounts that have no lines in any column. */
export function statementSection(
  accounts: readonly StoredAccount[],
  type: AccountType,
  columns: readonly Nets[],
): StatementSection {
  const rolledUp = columns.map((nets) => rollUp(accounts, nets));
  const rows = inTreeOrder(accounts.filter((account) => account.type === type))
    .filter(({ id }) => rolledUp.some((column) => column.has(id)))
    .map(({ id, code, name, depth, hasChildren }) => {
      const amounts = rolledUp.map((column) => balanceOf(type, column.get(id) ?? 0).toFixed());
      return { accountId: id, code, name, depth, hasChildren, amounts };
    });
  return { type, rows, totals: columns.map((nets) => totalOf(accounts, type, nets).toFixed()) };
}
