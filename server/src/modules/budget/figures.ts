import {
  decimal,
  fiscalYearOf,
  fiscalYearRange,
  percentOf,
  sum,
  type DecimalLike,
} from '@stewardry/contract';
import {
  levelOf,
  lineThatTakes,
  type BudgetLine,
  type BudgetYear,
} from '@stewardry/contract/budget';
import { sql } from 'kysely';
import { departmentName } from '#modules/institution';
import { isOneOf, type OrgContext } from '#platform';

type Figures = BudgetYear['spending'];
type StoredLine = Omit<BudgetLine, keyof Figures | 'actual'> & { amount: string };
type Usage = BudgetYear['outside'][number] & { departmentId: string | null; expense: boolean };

interface Scope {
  /** All accounts, unless given. */
  accountIds?: readonly string[];
  withCommitments?: boolean;
}

export function currentYear({ today, org }: OrgContext): number {
  return fiscalYearOf(today, org.fiscalStartMonth);
}

export function figuresOf(
  amount: DecimalLike,
  parts: readonly Pick<Figures, 'used' | 'committed'>[],
): Figures {
  const used = sum(parts.map((part) => part.used));
  const committed = sum(parts.map((part) => part.committed));
  return {
    amount: decimal(amount).toFixed(),
    used: used.toFixed(),
    committed: committed.toFixed(),
    available: decimal(amount).minus(used).minus(committed).toFixed(),
    usedPercent: percentOf(used, amount),
    level: levelOf(used, amount),
  };
}

function storedLines(
  { db, org }: OrgContext,
  fiscalYear: number,
  accountIds?: readonly string[],
): Promise<StoredLine[]> {
  return db
    .selectFrom('budgetLines as b')
    .innerJoin('accounts as a', (join) =>
      join.onRef('a.orgId', '=', 'b.orgId').onRef('a.id', '=', 'b.accountId'),
    )
    .selectAll('b')
    .select([
      'a.code as accountCode',
      'a.name as accountName',
      sql<boolean>`a.type = 'income'`.as('income'),
      departmentName('b.departmentId').as('departmentName'),
    ])
    .where('b.orgId', '=', org.id)
    .where('b.fiscalYear', '=', fiscalYear)
    .where(accountIds ? isOneOf('b.accountId', accountIds) : sql.lit(true))
    .orderBy('a.codeKey')
    .orderBy('departmentName')
    .execute();
}

/** What each department has used and committed on each account. */
async function usageIn(
  ctx: OrgContext,
  fiscalYear: number,
  { accountIds, withCommitments = true }: Scope,
): Promise<Usage[]> {
  const { from, to } = fiscalYearRange(fiscalYear, ctx.org.fiscalStartMonth);
  const wanted = sql`org_id = ${ctx.org.id} and ${accountIds ? isOneOf('accountId', accountIds) : sql.lit(true)}`;
  const { rows } = await sql<Usage>`
    select u.account_id, a.code as account_code, a.name as account_name, u.department_id, u.committed,
      case a.type when 'income' then -u.actual else u.actual end as used, a.type = 'expense' as expense
    from (
      select account_id, department_id, sum(actual) as actual, sum(committed) as committed
      from (
        select account_id, department_id, debit - credit as actual, 0 as committed
        from account_totals where ${wanted} and month between ${from} and ${to}
        union all
        select account_id, department_id, 0, amount
        from commitments where ${wanted} and ${sql.lit(withCommitments && fiscalYear === currentYear(ctx))}
      ) parts group by 1, 2
    ) u
    join accounts a on a.org_id = ${ctx.org.id} and a.id = u.account_id
    order by a.code_key`.execute(ctx.db);
  return rows;
}

function grouped<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** A year's lines with their figures, for some accounts or all, whoever may read them. */
export async function computeYear(
  ctx: OrgContext,
  fiscalYear: number,
  scope: Scope = {},
): Promise<Pick<BudgetYear, 'lines' | 'outside'>> {
  const [stored, usage] = await Promise.all([
    storedLines(ctx, fiscalYear, scope.accountIds),
    usageIn(ctx, fiscalYear, scope),
  ]);
  const linesOf = grouped(stored, ({ accountId }) => accountId);
  const takenBy = grouped(usage, ({ accountId, departmentId }) =>
    lineThatTakes(linesOf.get(accountId) ?? [], departmentId),
  );

  const lines = stored.map((line): BudgetLine => {
    const figures = figuresOf(line.amount, takenBy.get(line) ?? []);
    if (!line.income) return { ...line, ...figures, actual: figures.used };
    return { ...line, ...figures, actual: decimal(figures.used).neg().toFixed(), level: 'ok' };
  });
  const untaken = (takenBy.get(undefined) ?? []).filter(
    ({ expense, accountId }) => expense || linesOf.has(accountId),
  );
  const outside = [...grouped(untaken, ({ accountId }) => accountId).values()]
    .map((parts) => ({ ...parts[0], ...figuresOf(0, parts) }))
    .filter(({ used, committed }) => !decimal(used).eq(0) || !decimal(committed).eq(0));
  return { lines, outside };
}
