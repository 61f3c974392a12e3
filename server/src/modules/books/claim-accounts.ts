import type { FieldProblem } from '@stewardry/contract';
import { accountLabel, type AccountType } from '@stewardry/contract/books';
import { invalid, isOneOf, uncounted, type OrgContext } from '#platform';
import { HAS_CHILDREN } from './accounts';
import { shareBooks } from './settings';

export interface PostingAccount {
  id: string;
  code: string;
  name: string;
  type: AccountType;
  used: boolean;
  archived: boolean;
  cameArchived: boolean;
  hasChildren: boolean;
}

export async function findAccounts(
  { db, org }: OrgContext,
  ids: readonly string[],
): Promise<Map<string, PostingAccount>> {
  const accounts = await db
    .selectFrom('accounts as a')
    .select(['a.id', 'a.code', 'a.name', 'a.type', 'a.used', 'a.archived', 'a.cameArchived'])
    .select(HAS_CHILDREN.as('hasChildren'))
    .where('a.orgId', '=', org.id)
    .where((eb) => eb('a.id', '=', eb.fn.any(uncounted([...new Set(ids)]))))
    .execute();
  return new Map(accounts.map((account) => [account.id, account]));
}

/** For an account or a department that a line names. */
export function referenceProblem(
  field: string,
  record: { name: string; archived: boolean } | undefined,
  { evenArchived = false } = {},
): FieldProblem | undefined {
  if (!record) return { field, key: 'common.unknownRecord', params: {} };
  if (evenArchived || !record.archived) return undefined;
  return { field, key: 'common.archivedRecord', params: { name: record.name } };
}

export function accountProblem(
  field: string,
  account: PostingAccount | undefined,
  options: { evenArchived?: boolean; imported?: boolean } = {},
): FieldProblem | undefined {
  const evenArchived = options.evenArchived || (options.imported && account?.cameArchived);
  if (!account?.hasChildren) return referenceProblem(field, account, { evenArchived });
  return { field, key: 'books.isParent', params: { name: accountLabel(account) } };
}

export async function markUsed(
  { db, org }: OrgContext,
  accounts: Iterable<PostingAccount>,
): Promise<void> {
  const ids = [...accounts].filter(({ used }) => !used).map(({ id }) => id);
  if (ids.length === 0) return;
  const inLockOrder = db
    .selectFrom('accounts')
    .select('id')
    .where('orgId', '=', org.id)
    .where(isOneOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('accounts')
    .set({ used: true })
    .where('orgId', '=', org.id)
    .where('id', 'in', inLockOrder)
    .execute();
}

/** For a document that names accounts: refuses one that can't be posted to, and marks them used. */
export async function claimAccounts<
  Claim extends { field: string; id: string; imported?: boolean },
>(
  ctx: OrgContext,
  claims: readonly Claim[],
  types: readonly AccountType[] = [],
): Promise<(Claim & PostingAccount)[]> {
  const ids = claims.map(({ id }) => id);
  const [, accounts] = await Promise.all([shareBooks(ctx), findAccounts(ctx, ids)]);
  const claimed = claims.map((claim) => {
    const account = accounts.get(claim.id);
    if (!account) throw invalid(claim.field, 'common.unknownRecord');
    const problem = accountProblem(claim.field, account, { imported: claim.imported });
    if (problem) throw invalid(claim.field, problem.key, problem.params);
    if (types[0] && !types.includes(account.type)) {
      const params = { name: accountLabel(account), section: `books.section.${types[0]}` };
      throw invalid(claim.field, 'books.wrongType', params);
    }
    return { ...claim, ...account };
  });
  await markUsed(ctx, accounts.values());
  return claimed;
}

export async function claimAccount(
  ctx: OrgContext,
  field: string,
  id: string,
  types?: readonly AccountType[],
): Promise<void> {
  await claimAccounts(ctx, [{ field, id }], types);
}
