import { can, fiscalYearRange, type Page } from '@stewardry/contract';
import {
  balanceOf,
  rollUp,
  type Account,
  type AccountQuery,
  type AccountType,
  type BalancesQuery,
  type ListedAccount,
  type TreeNode,
} from '@stewardry/contract/books';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  fetchPage,
  forbidden,
  isOneOf,
  matches,
  notFound,
  type OrgContext,
  type Tables,
} from '#platform';
import { sumsByAccount } from './posted-sums';

export type StoredAccount = Omit<Account, 'balance'>;

export const HAS_CHILDREN = sql<boolean>`exists (
  select from accounts child where child.org_id = a.org_id and child.parent_id = a.id)`;

function selectAccounts({
  db,
  org,
}: OrgContext): SelectQueryBuilder<Tables.DB & { a: Tables.Accounts }, 'a', StoredAccount> {
  const ofParent = sql`from accounts parent where parent.org_id = a.org_id and parent.id = a.parent_id`;
  return db
    .selectFrom('accounts as a')
    .select(['a.id', 'a.orgId', 'a.code', 'a.name', 'a.type', 'a.parentId'])
    .select(['a.used', 'a.archived', 'a.version', HAS_CHILDREN.as('hasChildren')])
    .select(sql<string | null>`(select parent.code ${ofParent})`.as('parentCode'))
    .select(sql<string | null>`(select parent.name ${ofParent})`.as('parentName'))
    .where('a.orgId', '=', org.id);
}

/** Every account, by code. */
export function allAccounts(ctx: OrgContext): Promise<StoredAccount[]> {
  return selectAccounts(ctx).orderBy('a.codeKey').execute();
}

/** The accounts with these ids or of this type, with their sub-accounts at every level. */
export async function accountsUnder(
  { db, org }: OrgContext,
  tops: readonly string[] | AccountType,
): Promise<(TreeNode & { type: AccountType })[]> {
  const { rows } = await sql<TreeNode & { type: AccountType }>`
    with recursive branch as (
      select id, parent_id, type from accounts
      where org_id = ${org.id} and ${typeof tops === 'string' ? sql`type = ${tops}` : isOneOf('id', tops)}
      union
      select a.id, a.parent_id, a.type
      from branch join accounts a on a.org_id = ${org.id} and a.parent_id = branch.id
    )
    select * from branch`.execute(db);
  return rows;
}

async function withBalances(
  ctx: OrgContext,
  accounts: readonly StoredAccount[],
  { fiscalYear }: BalancesQuery,
): Promise<Account[]> {
  const branches = await accountsUnder(
    ctx,
    accounts.map(({ id }) => id),
  );
  const days = fiscalYear ? fiscalYearRange(fiscalYear, ctx.org.fiscalStartMonth) : {};
  const sums = await sumsByAccount(ctx, { ...days, accountIds: branches.map(({ id }) => id) });
  const nets = rollUp(branches, sums);
  return accounts.map((account) => ({
    ...account,
    balance: balanceOf(account.type, nets.get(account.id) ?? 0).toFixed(),
  }));
}

export async function readChart(
  ctx: OrgContext,
  query: BalancesQuery,
): Promise<{ accounts: Account[] }> {
  return { accounts: await withBalances(ctx, await allAccounts(ctx), query) };
}

export async function listAccounts(
  ctx: OrgContext,
  query: AccountQuery,
): Promise<Page<ListedAccount>> {
  const readsBooks = can(ctx.member.role, 'accounts.read');
  let accounts = selectAccounts(ctx)
    .where('a.archived', '=', query.archived ?? false)
    .where(matches('a.search', query.q));
  if (!readsBooks) accounts = accounts.where('a.type', '=', 'expense');
  if (query.type) accounts = accounts.where('a.type', '=', query.type);
  if (query.takes === 'postings') accounts = accounts.where(HAS_CHILDREN, 'is', false);
  if (query.takes === 'children') accounts = accounts.where('a.used', 'is', false);
  const page = await fetchPage(accounts, query, {
    direction: 'asc',
    keys: [['a.codeKey', 'text']],
  });
  return readsBooks ? { ...page, items: await withBalances(ctx, page.items, query) } : page;
}

export async function getAccount(ctx: OrgContext, id: string): Promise<Account> {
  const found = await selectAccounts(ctx).where('a.id', '=', id).execute();
  const [account] = await withBalances(ctx, found, {});
  if (!account) throw notFound();
  return account;
}

/** As much of an account as the caller's role may see. */
export async function showAccount(ctx: OrgContext, id: string): Promise<ListedAccount> {
  const account = await getAccount(ctx, id);
  if (can(ctx.member.role, 'accounts.read')) return account;
  if (account.type !== 'expense') throw forbidden();
  return { ...account, balance: undefined };
}
