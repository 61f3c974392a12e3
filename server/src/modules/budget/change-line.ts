import {
  lineName,
  type BudgetLine,
  type BudgetLineChanges,
  type BudgetLineInput,
} from '@stewardry/contract/budget';
import { claimAccount } from '#modules/books';
import { logActivity, requireDepartments } from '#modules/institution';
import { nextVersion, type OrgContext } from '#platform';
import { raiseAlert } from './after-posting';
import { findLine } from './read-line';
import { explainTakenLine, rearmAlerts, saveBudgetLines } from './save-lines';

function logged(line: BudgetLine): { name: string; fiscalYear: number; amount: string } {
  return { name: lineName(line), fiscalYear: line.fiscalYear, amount: line.amount };
}

async function lockLine(ctx: OrgContext, id: string): Promise<BudgetLine> {
  await ctx.db
    .selectFrom('budgetLines')
    .select('id')
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return (await findLine(ctx, id)).line;
}

export async function createBudgetLine(
  ctx: OrgContext,
  input: BudgetLineInput,
): Promise<BudgetLine> {
  const [saved] = await saveBudgetLines(ctx, [input]);
  if (!saved) throw new Error('A budget line was neither saved nor refused');
  const { line } = await findLine(ctx, saved.id);
  await logActivity(ctx, 'budget.log.added', {
    params: logged(line),
    link: `/budget/${line.id}`,
    after: logged(line),
  });
  return line;
}

export async function updateBudgetLine(
  ctx: OrgContext,
  id: string,
  { note, ...changes }: BudgetLineChanges,
): Promise<BudgetLine> {
  const { db, org, member, now } = ctx;
  const before = await lockLine(ctx, id);
  const version = nextVersion(before, changes.version);
  const { accountId = before.accountId, departmentId } = changes;
  if (accountId !== before.accountId) await claimAccount(ctx, 'accountId', accountId);
  if (departmentId !== before.departmentId) await requireDepartments(ctx, { departmentId });
  await db
    .updateTable('budgetLines')
    .set({ ...changes, version })
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .execute()
    .catch(explainTakenLine);

  const { line } = await findLine(ctx, id);
  if (line.amount !== before.amount || note) {
    const revision = {
      lineId: id,
      version,
      amount: line.amount,
      note,
      memberId: member.id,
      at: now,
    };
    await db
      .insertInto('budgetRevisions')
      .values({ orgId: org.id, ...revision })
      .execute();
  }
  await rearmAlerts(ctx, line.fiscalYear, [accountId]);
  await raiseAlert(ctx, line);
  const details = {
    params: logged(line),
    link: `/budget/${id}`,
    before: logged(before),
    after: logged(line),
  };
  await logActivity(ctx, 'budget.log.revised', details);
  return line;
}

export async function deleteBudgetLine(
  ctx: OrgContext,
  id: string,
): Promise<Record<string, never>> {
  const before = logged(await lockLine(ctx, id));
  await ctx.db
    .deleteFrom('budgetLines')
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  await logActivity(ctx, 'budget.log.deleted', { params: before, before });
  return {};
}
