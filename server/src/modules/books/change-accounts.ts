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
import {
  archivingObstacle,
  chartProblems,
  withInheritedTypes,
  type ChartAccount,
} from './chart-rules';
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
    insert into accounts as a (org_id, id, code, name, type, parent_id, archived, came_archived)
    select ${ctx.org.id}, *, archived from unnest(
      ${accounts.map(({ id }) => id)}::uuid[],
      ${accounts.map(({ code }) => code)}::text[],
      ${accounts.map(({ name }) => name)}::text[],
      ${accounts.map(({ type }) => type)}::account_type[],
      ${accounts.map(({ parentId }) => parentId)}::uuid[],
      ${accounts.map(({ archived }) => archived)}::boolean[]
    ) as given (id, code, name, type, parent_id, archived)
    on conflict (org_id, id) do update set (code, name, type, parent_id, archived, version) =
      (excluded.code, excluded.name, excluded.type, excluded.parent_id, excluded.archived, a.version + 1),
      came_archived = a.came_archived and excluded.archived`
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
  const obstacle = changes.archived && archivingObstacle(stored, payablesAccountId)(id);
  if (obstacle) throw conflict(obstacle);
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
  archived?: boolean;
}

/**
 * Adds accounts, or changes those whose code exists. A parent may come after its children.
 * Throws `RowsRefused` with every problem.
 */
export async function saveAccountsByCode(
  ctx: OrgContext,
  rows: readonly AccountByCode[],
): Promise<{ created: number; updated: number }> {
  const { payablesAccountId } = await holdBooksAlone(ctx);
  const stored = await allAccounts(ctx);
  const existing = new Map(stored.map((account) => [account.code.toLowerCase(), account]));
  const ids = new Map([...existing].map(([code, { id }]) => [code, id]));
  function idFor(code: string): string {
    const id = ids.get(code.toLowerCase()) ?? newId();
    ids.set(code.toLowerCase(), id);
    return id;
  }
  const revised = rows.map(({ parentCode, code, name, type, archived }): ChartAccount => {
    const current = existing.get(code.toLowerCase()) ?? { ...UNTOUCHED, parentId: null };
    const parentId = parentCode === undefined ? current.parentId : parentCode && idFor(parentCode);
    return {
      ...current,
      id: idFor(code),
      code,
      name,
      type,
      parentId,
      archived: archived ?? current.archived,
    };
  });
  const obstacleTo = archivingObstacle([...stored, ...revised], payablesAccountId);
  const unarchivable = revised.flatMap(({ id, archived }, index) => {
    const key = archived && obstacleTo(id);
    return key ? { index, field: 'archived', key, params: {} } : [];
  });
  if (unarchivable.length > 0) refuseProblems([...chartProblems(stored, revised), ...unarchivable]);
  await reviseChart(ctx, stored, revised);
  const updated = rows.filter(({ code }) => existing.has(code.toLowerCase())).length;
  return { created: rows.length - updated, updated };
}
