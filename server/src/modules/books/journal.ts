import { readTypedNumber, type Page } from '@stewardry/contract';
import type { EntrySummary, JournalQuery } from '@stewardry/contract/books';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { fetchPage, matchesByIndex, searchable, type OrgContext } from '#platform';
import { namesAccount } from './account-filter';
import { FIRST_DAY, LAST_DAY } from './posted-sums';

const SUMMARY_COLUMNS = [
  'e.id',
  'e.orgId',
  'e.number',
  'e.date',
  'e.reference',
  'e.status',
  'e.sourceType',
  'e.sourceKind',
  'e.sourceId',
  'e.sourceNumber',
  'e.total',
  'e.postedBy',
  'e.version',
] as const;

/** Amounts are stored plain, so `1,284.00` and its Arabic form also look for `1284.00`. */
function matchesWord(word: string): RawBuilder<SqlBool> {
  const amount = readTypedNumber(word);
  if (amount === null || amount === word) return matchesByIndex('e.search', word);
  return sql`(${matchesByIndex('e.search', word)} or ${matchesByIndex('e.search', amount)})`;
}

/** The journal's search and filters, as a condition on `journal_entries as e`. */
export async function journalFilter(
  ctx: OrgContext,
  { q, from, to, status, sourceType, sourceId, accountId }: JournalQuery,
): Promise<RawBuilder<SqlBool>> {
  const conditions = [
    sql`e.org_id = ${ctx.org.id}`,
    // The usual bounds are written out, so that the plain list keeps one stored plan.
    sql`e.date between ${from ?? sql.lit(FIRST_DAY)} and ${to ?? sql.lit(LAST_DAY)}`,
    // Written out, so that the stored plan can use a partial index.
    status && sql`e.status = ${sql.lit(status)}`,
    sourceType && sql`e.source_type = ${sql.lit(sourceType)}`,
    sourceId && sql`e.source_id = ${sourceId}`,
    accountId && (await namesAccount(ctx, accountId)),
    ...(q ? q.split(/\s+/).map(matchesWord) : []),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

export async function listEntries(
  ctx: OrgContext,
  query: JournalQuery,
): Promise<Page<EntrySummary>> {
  const entries = ctx.db
    .selectFrom(searchable('journalEntries', query.q).as('e'))
    .select(SUMMARY_COLUMNS)
    .where(await journalFilter(ctx, query));
  return fetchPage(entries, query, {
    direction: 'desc',
    keys: [
      ['e.date', 'date'],
      ['e.id', 'uuid'],
    ],
  });
}
