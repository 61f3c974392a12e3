import { fiscalYearOf } from '@stewardry/contract';
import { BUDGET_LEVELS, lineName, type BudgetLine } from '@stewardry/contract/budget';
import { approversFor } from '#modules/institution';
import { notify } from '#modules/notifications';
import { isOneOf, type Hooks, type OrgContext } from '#platform';
import { computeYear } from './figures';

/** Tells people of a line's level, unless they have been told. Of two who race, one does. */
export async function raiseAlert(ctx: OrgContext, line: BudgetLine): Promise<void> {
  const { id, departmentId, used, amount, level } = line;
  if (level === 'ok') return;
  const risen = await ctx.db
    .updateTable('budgetLines')
    .set({ alerted: level })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .where('version', '=', line.version)
    .where('alerted', '<', level)
    .returning('id')
    .executeTakeFirst();
  if (!risen) return;
  const managers = await approversFor(ctx, departmentId, null);
  await notify(
    ctx,
    { roles: ['budget'], memberIds: managers.map((manager) => manager.id) },
    {
      text: `budget.notice.${level}`,
      detail: 'budget.notice.detail',
      params: { name: lineName(line), used, amount },
      link: `/budget/${id}`,
    },
  );
}

/** The postings of a year take turns at its number counter, so each sees all spending before it. */
export const alertOnSpending: Hooks['afterPosting'] = async (ctx, postings) => {
  const yearOf = ({ date }: { date: string }): number =>
    fiscalYearOf(date, ctx.org.fiscalStartMonth);
  for (const year of new Set(postings.map(yearOf))) {
    const posted = new Set(
      postings.flatMap((posting) => (yearOf(posting) === year ? posting.accountIds : [])),
    );
    const watched = await ctx.db
      .selectFrom('budgetLines')
      .select(['id', 'accountId', 'alerted'])
      .where('orgId', '=', ctx.org.id)
      .where('fiscalYear', '=', year)
      .where(isOneOf('accountId', [...posted]))
      .where('alerted', '<>', 'over')
      .execute();
    if (watched.length === 0) continue;

    const accountIds = watched.map(({ accountId }) => accountId);
    for (const line of (await computeYear(ctx, year, { accountIds, withCommitments: false }))
      .lines) {
      const { alerted = 'over' } = watched.find(({ id }) => id === line.id) ?? {};
      const hasRisen = BUDGET_LEVELS.indexOf(line.level) > BUDGET_LEVELS.indexOf(alerted);
      if (hasRisen) await raiseAlert(ctx, line);
    }
  }
};
