import {
  accountLabel,
  type Account,
  type AccountChanges,
  type AccountInput,
} from '@stewardry/contract/books';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import {
  conflict,
  explainViolation,
  invalid,
  newId,
  nextVersion,
  type OrgContext,
} from '#platform';
import { allAccounts, getAccount } from './accounts';
import { chartProblems, withInheritedTypes, type ChartAccount } from './chart-rules';
import { refuseProblems } from './row-problems';
import { holdBooksAlone } from './settings';

const UNTOUCHED = { archived: false, used: false };

const explainRefusal = explainViolation({
  accounts_code_taken: () => invalid('code', 'books.codeTaken'),
  needed_by_open_order: () => conflict('common.neededByOpenOrder'),
  journal_draft_lines_org_id_account_id_fkey: () => conflict('books.namedByDraft'),
});

async function reviseChart(
  ctx: OrgContext,
  stored: readonly ChartAccount[],
  revised: readonly ChartAccount[],
): Promise<void> {
  refuseProblems(chartProblems(stored, revised));
  const accounts = withInheritedTypes(stored, revised);
  await sql`
    insert into accounts as a (org_id, id, code, name, type, parent_id, archived)
    select ${ctx.org.id}, * from unnest(
      ${accounts.map(({ id }) => id)}::uuid[],
      ${accounts.map(({ code }) => code)}::text[],
      ${accounts.map(({ name }) => name)}::text[],
      ${accounts.map(({ type }) => type)}::account_type[],
      ${accounts.map(({ parentId }) => parentId)}::uuid[],
      ${accounts.map(({ archived }) => archived)}::boolean[])
    on conflict (org_id, id) do update set (code, name, type, parent_id, archived, version) =
      (excluded.code, excluded.name, excluded.type, excluded.parent_id, excluded.archived, a.version + 1)`
    .execute(ctx.db)
    .catch(explainRefusal);
}

export async function createAccount(
  ctx: OrgContext,
  { parentId = null, ...input }: AccountInput,
): Promise<Account> {
  const id = newId();
  await holdBooksAlone(ctx);
  await reviseChart(ctx, await allAccounts(ctx), [{ ...UNTOUCHED, ...input, id, parentId }]);
  const after = await getAccount(ctx, id);
  const params = { name: accountLabel(after) };
  await logActivity(ctx, 'books.log.accountAdded', { params, link: `/accounts/${id}`, after });
  return after;
}

export async function updateAccount(
  ctx: OrgContext,
  id: string,
  changes: AccountChanges,
): Promise<Account> {
  const { payablesAccountId } = await holdBooksAlone(ctx);
  const [before, stored] = await Promise.all([getAccount(ctx, id), allAccounts(ctx)]);
  nextVersion(before, changes.version);
  if (changes.archived && id === payablesAccountId) throw conflict('books.isPayablesAccount');
  if (changes.archived && stored.some(({ parentId, archived }) => parentId === id && !archived)) {
    throw conflict('books.archiveChildrenFirst');
  }
  await reviseChart(ctx, stored, [{ ...before, ...changes }]);
  const after = await getAccount(ctx, id);
  const details = { params: { name: accountLabel(after) }, link: `/accounts/${id}`, before, after };
  await logActivity(ctx, 'books.log.accountChanged', details);
  return after;
}

export async function deleteAccount(ctx: OrgContext, id: string): Promise<void> {
  await holdBooksAlone(ctx);
  const before = await getAccount(ctx, id);
  if (before.used || before.hasChildren) throw conflict('books.notDeletable');
  await ctx.db
    .deleteFrom('accounts')
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute()
    .catch(explainRefusal);
  const params = { name: accountLabel(before) };
  await logActivity(ctx, 'books.log.accountDeleted', { params, before });
}

export interface AccountByCode extends Omit<AccountInput, 'parentId'> {
  /** Null puts the account at the top; left out, an existing account stays where it is. */
  parentCode?: string | null;
}

/**
 * Adds accounts, or changes those whose code exists. A parent may come after its children.
 * Throws `RowsRefused` with every problem.
 */
export async function saveAccountsByCode(
  ctx: OrgContext,
  rows: readonly AccountByCode[],
): Promise<{ created: number; updated: number }> {
  await holdBooksAlone(ctx);
  const stored = await allAccounts(ctx);
  const existing = new Map(stored.map((account) => [account.code.toLowerCase(), account]));
  const ids = new Map([...existing].map(([code, { id }]) => [code, id]));
  function idFor(code: string): string {
    const id = ids.get(code.toLowerCase()) ?? newId();
    ids.set(code.toLowerCase(), id);
    return id;
  }
  const revised = rows.map(({ parentCode, code, name, type }): ChartAccount => {
    const current = existing.get(code.toLowerCase()) ?? { ...UNTOUCHED, parentId: null };
    const parentId = parentCode === undefined ? current.parentId : parentCode && idFor(parentCode);
    return { ...current, id: idFor(code), code, name, type, parentId };
  });
  await reviseChart(ctx, stored, revised);
  const updated = rows.filter(({ code }) => existing.has(code.toLowerCase())).length;
  return { created: rows.length - updated, updated };
}
