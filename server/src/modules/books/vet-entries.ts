import type { FieldProblem } from '@stewardry/contract';
import { postingProblems, type EntryStatus } from '@stewardry/contract/books';
import { isOneOf, type OrgContext } from '#platform';
import {
  accountProblem,
  findAccounts,
  referenceProblem,
  type PostingAccount,
} from './claim-accounts';
import { lockProblem } from './period-lock';
import { refuseProblems } from './row-problems';
import { shareBooks } from './settings';
import type { NewEntry } from './write-entries';

async function findDepartments(
  { db, org }: OrgContext,
  ids: readonly string[],
): Promise<Map<string, { name: string; archived: boolean }>> {
  if (ids.length === 0) return new Map();
  const departments = await db
    .selectFrom('departments')
    .select(['id', 'name', 'archived'])
    .where('orgId', '=', org.id)
    .where(isOneOf('id', [...new Set(ids)]))
    .execute();
  return new Map(departments.map((department) => [department.id, department]));
}

/** Refuses entries that can't be given this status, and returns the accounts that they name. */
export async function vetEntries(
  ctx: OrgContext,
  entries: readonly NewEntry[],
  status: Exclude<EntryStatus, 'reversed'>,
): Promise<Iterable<PostingAccount>> {
  const allLines = entries.flatMap(({ lines }) => lines);
  const accountIds = allLines.map(({ accountId }) => accountId);
  const departmentIds = allLines.flatMap(({ departmentId }) => departmentId ?? []);
  const [settings, accounts, departments] = await Promise.all([
    shareBooks(ctx),
    findAccounts(ctx, accountIds),
    findDepartments(ctx, departmentIds),
  ]);

  function problemsOf({ date, lines, imported, sourceType = 'manual' }: NewEntry): FieldProblem[] {
    // A reversal or a return follows an earlier posting, whatever has been archived since.
    const options = { evenArchived: sourceType !== 'manual', imported };
    return [
      ...lines.flatMap(({ accountId, departmentId }, line) => [
        accountProblem(`lines.${line}.accountId`, accounts.get(accountId), options),
        departmentId
          ? referenceProblem(`lines.${line}.departmentId`, departments.get(departmentId), options)
          : undefined,
      ]),
      ...(status === 'posted'
        ? [...postingProblems(lines), lockProblem('date', date, settings)]
        : []),
    ].filter((problem) => problem !== undefined);
  }

  refuseProblems(
    entries.flatMap((entry, index) => problemsOf(entry).map((problem) => ({ ...problem, index }))),
  );
  return accounts.values();
}
