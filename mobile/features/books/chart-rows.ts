import { sum } from '@stewardry/contract';
import {
  ACCOUNT_TYPES,
  inTreeOrder,
  lineageIn,
  searchChart,
  type Account,
  type AccountType,
} from '@stewardry/contract/books';

/** An account in the tree, or without one the heading of a type. */
export interface ChartRow {
  id: string;
  type: AccountType;
  account?: Account;
  depth: number;
  balance: string;
  /** Undefined where there is nothing under it. */
  open?: boolean;
}

interface ChartView {
  search: string;
  withArchived: boolean;
  foldedIds: readonly string[];
}

/** A search shows its matches under their parents, folded or not. */
export function chartRows(
  accounts: readonly Account[],
  { search, withArchived, foldedIds }: ChartView,
): ChartRow[] {
  const lineageOf = lineageIn(accounts);
  const candidates = accounts.filter(({ archived }) => withArchived || !archived);
  const wanted = searchChart(accounts, search, candidates);
  const folded = new Set(search.trim() === '' ? foldedIds : []);
  const isOpen = (id: string): boolean => !folded.has(id);

  return ACCOUNT_TYPES.flatMap((type): ChartRow[] => {
    const tree = inTreeOrder(accounts.filter((account) => account.type === type));
    const shown = tree.filter(({ id }) => wanted.has(id));
    if (shown.length === 0) return [];
    const total = sum(tree.filter(({ depth }) => depth === 0).map(({ balance }) => balance));
    const rows = shown
      .filter(({ id }) => [type, ...lineageOf(id).slice(1)].every(isOpen))
      .map((account) => {
        const { id, depth, balance, hasChildren } = account;
        return { id, type, account, depth, balance, open: hasChildren ? isOpen(id) : undefined };
      });
    return [{ id: type, type, depth: 0, balance: total.toFixed(), open: isOpen(type) }, ...rows];
  });
}
