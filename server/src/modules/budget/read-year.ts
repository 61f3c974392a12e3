import { can, DEFAULT_PAGE_SIZE, sum, type Page } from '@stewardry/contract';
import type { BudgetLine, BudgetQuery, BudgetYear } from '@stewardry/contract/budget';
import { departmentsApprovedBy } from '#modules/institution';
import { readCursor, Refusal, writeCursor, type OrgContext } from '#platform';
import { computeYear, currentYear, figuresOf } from './figures';

/** Managers read the lines of their own departments. */
export async function readableLines(ctx: OrgContext, lines: BudgetLine[]): Promise<BudgetLine[]> {
  if (can(ctx.member.role, 'budget.readAll')) return lines;
  const own = await departmentsApprovedBy(ctx);
  return lines.filter(({ departmentId }) => departmentId !== null && own.includes(departmentId));
}

export async function readBudgetYear(
  ctx: OrgContext,
  fiscalYear: number = currentYear(ctx),
): Promise<BudgetYear> {
  const year = await computeYear(ctx, fiscalYear);
  const lines = await readableLines(ctx, year.lines);
  const costs = lines.filter(({ income }) => !income);
  const outside = can(ctx.member.role, 'budget.readAll') ? year.outside : [];
  return {
    fiscalYear,
    lines,
    outside,
    spending: figuresOf(sum(costs.map(({ amount }) => amount)), costs),
  };
}

// A line's figures depend on its neighbours, so the year is computed whole and paged afterwards.
export async function listBudgetLines(
  ctx: OrgContext,
  query: BudgetQuery,
): Promise<Page<BudgetLine>> {
  const { limit = DEFAULT_PAGE_SIZE, cursor, q } = query;
  const words = (q ?? '').toLowerCase().split(/\s+/);
  const lines = (await readBudgetYear(ctx, query.fiscalYear)).lines.filter((line) => {
    const text = [line.accountCode, line.accountName, line.departmentName].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  });
  const [afterId] = cursor ? readCursor(cursor, ['uuid']) : [];
  const start = lines.findIndex(({ id }) => id === afterId) + 1;
  if (cursor && start === 0) throw new Refusal(400, 'common.badCursor', { field: 'cursor' });
  const items = lines.slice(start, start + limit);
  return {
    items,
    nextCursor: start + limit < lines.length ? writeCursor([items.at(-1)?.id]) : null,
  };
}
