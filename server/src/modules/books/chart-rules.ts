import type { FieldProblem, MessageKey, MessageParams } from '@stewardry/contract';
import {
  accountLabel,
  inTreeOrder,
  MAX_ACCOUNT_LEVELS,
  MAX_ACCOUNTS,
  type Account,
} from '@stewardry/contract/books';
import type { RowProblem } from './row-problems';

export type ChartAccount = Pick<
  Account,
  'id' | 'code' | 'name' | 'type' | 'parentId' | 'archived' | 'used'
>;
type Chart = ReadonlyMap<string, ChartAccount>;
type Rule = (account: ChartAccount) => FieldProblem | undefined;

function wrong(field: string, key: MessageKey, params: MessageParams = {}): FieldProblem {
  return { field, key, params };
}

function byId(accounts: readonly ChartAccount[]): Chart {
  return new Map(accounts.map((account) => [account.id, account]));
}

/** The account's id and its parents', cut off where the chart is too deep or runs in a circle. */
function lineageOf(chart: Chart, id: string): string[] {
  const lineage = [id];
  let parentId = chart.get(id)?.parentId;
  while (parentId && lineage.length <= MAX_ACCOUNT_LEVELS) {
    lineage.push(parentId);
    parentId = chart.get(parentId)?.parentId;
  }
  return lineage;
}

function codeIsFree(stored: readonly ChartAccount[], revised: readonly ChartAccount[]): Rule {
  // Reversed, so that the first account with a code is the one that stays in the map.
  const claims = [...stored, ...revised].reverse();
  const holders = new Map(claims.map(({ code, id }) => [code.toLowerCase(), id]));
  const firstMentions = byId([...revised].reverse());
  return (account) =>
    holders.get(account.code.toLowerCase()) === account.id &&
    firstMentions.get(account.id) === account
      ? undefined
      : wrong('code', 'books.codeTaken');
}

function fitsUnderParent(chart: Chart): Rule {
  const lineages = [...chart.keys()].map((id) => lineageOf(chart, id));
  const tooDeep = new Set(lineages.filter(({ length }) => length > MAX_ACCOUNT_LEVELS).flat());
  return ({ id, parentId, type, archived }) => {
    if (!parentId) return undefined;
    const parent = chart.get(parentId);
    if (!parent) return wrong('parentId', 'books.unknownParent');
    const name = accountLabel(parent);
    if (lineageOf(chart, parentId).includes(id)) return wrong('parentId', 'books.underItself');
    if (tooDeep.has(id)) return wrong('parentId', 'books.tooDeep', { limit: MAX_ACCOUNT_LEVELS });
    if (parent.used) return wrong('parentId', 'books.parentInUse', { name });
    if (parent.archived && !archived) return wrong('parentId', 'common.archivedRecord', { name });
    return parent.type === type ? undefined : wrong('type', 'books.typeOfParent', { name });
  };
}

function keepsUsedTypes(stored: readonly ChartAccount[], chart: Chart): Rule {
  const usedBelow = new Map(
    stored
      .filter(({ used }) => used)
      .flatMap((used) => lineageOf(chart, used.id).map((id) => [id, used] as const)),
  );
  const before = byId(stored);
  return ({ id, type }) => {
    const used = usedBelow.get(id);
    if (!used || (before.get(id)?.type ?? type) === type) return undefined;
    return wrong('type', 'books.typeIsFixed', { name: accountLabel(used) });
  };
}

/** Gives the reason, if there is one, why an account of this chart must stay in use. */
export function archivingObstacle(
  accounts: readonly ChartAccount[],
  payablesAccountId: string | null,
): (id: string) => MessageKey | undefined {
  const inUse = [...byId(accounts).values()].filter(({ archived }) => !archived);
  const neededParents = new Set(inUse.map(({ parentId }) => parentId));
  return (id) => {
    if (id === payablesAccountId) return 'books.isPayablesAccount';
    return neededParents.has(id) ? 'books.archiveChildrenFirst' : undefined;
  };
}

/** What is wrong with the chart once the `revised` accounts are added to it or replace their own. */
export function chartProblems(
  stored: readonly ChartAccount[],
  revised: readonly ChartAccount[],
): RowProblem[] {
  const chart = byId([...stored, ...revised]);
  if (chart.size > MAX_ACCOUNTS) {
    const problem = wrong('code', 'books.tooManyAccounts', { limit: MAX_ACCOUNTS });
    return [{ ...problem, index: revised.length - 1 }];
  }
  const rules = [
    codeIsFree(stored, revised),
    keepsUsedTypes(stored, chart),
    fitsUnderParent(chart),
  ];
  return revised.flatMap((account, index) =>
    rules.flatMap((rule) => rule(account) ?? []).map((problem) => ({ ...problem, index })),
  );
}

/** The `revised` accounts, and the sub-accounts that take a new type from them. */
export function withInheritedTypes(
  stored: readonly ChartAccount[],
  revised: readonly ChartAccount[],
): ChartAccount[] {
  const changed = new Map(byId(revised));
  for (const account of inTreeOrder([...byId([...stored, ...revised]).values()])) {
    const type = changed.get(account.parentId ?? '')?.type ?? account.type;
    if (type !== account.type) changed.set(account.id, { ...account, type });
  }
  return [...changed.values()];
}
