import { fiscalYearRange, plusMonths, type ListQuery, type Page } from '@stewardry/contract';
import type { BudgetLine, BudgetLineDetail, BudgetPosting } from '@stewardry/contract/budget';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { memberName } from '#modules/institution';
import { fetchPage, forbidden, isOneOf, matches, notFound, type OrgContext } from '#platform';
import { computeYear, currentYear } from './figures';
import { readableLines } from './read-year';

interface FoundLine {
  line: BudgetLine;
  /** `lineThatTakes` as a filter on the rows of a table called `t`. */
  takes: RawBuilder<SqlBool>;
  /** Such a row's amount, with the line's own sign. */
  used: RawBuilder<string>;
}

const MAX_COMMITMENTS = 100;

function departmentsOf(line: BudgetLine, lines: readonly BudgetLine[]): RawBuilder<SqlBool> {
  if (lines.length === 1) return sql.lit(true);
  if (line.departmentId !== null) return sql`t.department_id = ${line.departmentId}`;
  return sql`(${isOneOf(
    't.departmentId',
    lines.flatMap(({ departmentId }) => departmentId ?? []),
  )}) is not true`;
}

export async function findLine(ctx: OrgContext, id: string): Promise<FoundLine> {
  const { fiscalYear, accountId } = await ctx.db
    .selectFrom('budgetLines')
    .select(['fiscalYear', 'accountId'])
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const { lines } = await computeYear(ctx, fiscalYear, { accountIds: [accountId] });
  const line = (await readableLines(ctx, lines)).find((readable) => readable.id === id);
  if (!line) throw forbidden();
  return {
    line,
    takes: sql`t.org_id = ${ctx.org.id} and t.account_id = ${accountId} and ${departmentsOf(line, lines)}`,
    used: line.income ? sql`t.credit - t.debit` : sql`t.debit - t.credit`,
  };
}

export async function getBudgetLine(ctx: OrgContext, id: string): Promise<BudgetLineDetail> {
  const { db, org } = ctx;
  const { line, takes, used } = await findLine(ctx, id);
  const [totals, revisions, commitments] = await Promise.all([
    db
      .selectFrom('accountTotals as t')
      .select(['month', sql<string>`sum(${used})`.as('used')])
      .where(takes)
      .groupBy('month')
      .execute(),
    db
      .selectFrom('budgetRevisions as r')
      .select(['amount', 'note', 'at', memberName('r.memberId').as('byName')])
      .where('orgId', '=', org.id)
      .where('lineId', '=', id)
      .orderBy('version')
      .execute(),
    db
      .selectFrom('commitments as t')
      .select(['kind', 'documentId', 'number', 'amount'])
      .where(takes)
      .where(sql.lit(line.fiscalYear === currentYear(ctx)))
      .orderBy('amount', 'desc')
      .limit(MAX_COMMITMENTS)
      .$castTo<BudgetLineDetail['commitments'][number]>()
      .execute(),
  ]);
  const { from } = fiscalYearRange(line.fiscalYear, org.fiscalStartMonth);
  const months = Array.from({ length: 12 }, (_unused, index) => plusMonths(from, index)).map(
    (month) => totals.find((total) => total.month === month) ?? { month, used: '0' },
  );
  return { ...line, months, revisions, commitments };
}

export async function listLinePostings(
  ctx: OrgContext,
  id: string,
  query: ListQuery,
): Promise<Page<BudgetPosting>> {
  const { line, takes, used } = await findLine(ctx, id);
  const { from, to } = fiscalYearRange(line.fiscalYear, ctx.org.fiscalStartMonth);
  const orderId = sql<string | null>`case e.source_type when 'purchase' then e.source_id end`;
  const postings = ctx.db
    .selectFrom('journalLines as t')
    .innerJoin('journalEntries as e', (join) =>
      join.onRef('e.orgId', '=', 't.orgId').onRef('e.id', '=', 't.entryId'),
    )
    .select([
      't.id',
      't.entryId',
      't.date',
      'e.number',
      'e.reference',
      orderId.as('orderId'),
      used.as('used'),
    ])
    .where(takes)
    .where((eb) => eb.between('t.date', from, to))
    .where(matches('e.search', query.q));
  return fetchPage(postings, query, {
    direction: 'desc',
    keys: [
      ['t.date', 'date'],
      ['t.postingOrder', 'bigint'],
    ],
  });
}
