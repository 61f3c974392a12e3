import type { Page } from '@stewardry/contract';
import type { EntrySummary, JournalQuery } from '@stewardry/contract/books';
import { sql } from 'kysely';
import { journalFilter } from '#modules/books';
import { departmentName } from '#modules/institution';
import { fetchPage, type OrgContext } from '#platform';

const ENTRIES_IN_A_PAGE = 200;
const SUPPLIER_IN = { journal_lines: sql`supplier_id`, journal_draft_lines: sql`null` };

interface Line {
  accountCode: string;
  accountName: string;
  debit: string | null;
  credit: string | null;
  memo: string | null;
  departmentName: string | null;
  supplierName: string | null;
}

export type JournalLine = Line &
  Pick<EntrySummary, 'id' | 'number' | 'date' | 'reference' | 'status' | 'sourceNumber'>;

/** The lines of one page of the journal's entries, from the earliest on, as an auditor reads them. */
export async function listJournalLines(
  ctx: OrgContext,
  query: JournalQuery,
): Promise<Page<JournalLine>> {
  const { db, org } = ctx;
  const entries = await fetchPage(
    db
      .selectFrom('journalEntries as e')
      .select(['e.id', 'e.number', 'e.date', 'e.reference', 'e.status', 'e.sourceNumber'])
      .where(await journalFilter(ctx, query)),
    { cursor: query.cursor, limit: ENTRIES_IN_A_PAGE },
    {
      direction: 'asc',
      keys: [
        ['e.date', 'date'],
        ['e.id', 'uuid'],
      ],
    },
  );
  const [posted, drafted] = Object.entries(SUPPLIER_IN).map(
    ([table, supplier]) => sql`
      select line_no, account_id, department_id, debit, credit, memo, ${supplier} as supplier_id
      from ${sql.table(table)} where org_id = ${org.id} and entry_id = wanted.id`,
  );
  const { rows } = await sql<Line & { place: number }>`
    select wanted.place::integer - 1 as place, a.code as account_code, a.name as account_name,
      nullif(l.debit, 0) as debit, nullif(l.credit, 0) as credit, l.memo,
      ${departmentName('l.departmentId')} as department_name,
      (select name from suppliers where org_id = ${org.id} and id = l.supplier_id) as supplier_name
    from unnest(${entries.items.map(({ id }) => id)}::uuid[]) with ordinality as wanted (id, place)
    cross join lateral (${posted} union all ${drafted} order by line_no) l
    join accounts a on a.org_id = ${org.id} and a.id = l.account_id
    order by wanted.place, l.line_no`.execute(db);
  const items = rows.flatMap((line) => {
    const entry = entries.items[line.place];
    return entry ? Object.assign(line, entry) : [];
  });
  return { items, nextCursor: entries.nextCursor };
}
