import type { Day } from '@stewardry/contract';
import { sql } from 'kysely';
import { departmentName } from '#modules/institution';
import type { OrgRecords } from '#platform';
import { ENTRY_PREFIX } from './write-entries';

const MAX_LISTED = 100;

/** The books agree when the three lists are empty. Each stops at 100. */
export interface JournalCheck {
  entries: number;
  lines: number;
  /** Entries whose lines don't balance, or don't add up to the entry's total. */
  unbalancedEntries: { id: string; number: string }[];
  /** `kept` and `computed` are debits less credits. */
  wrongTotals: {
    accountId: string;
    code: string;
    name: string;
    departmentName: string | null;
    month: Day;
    kept: string;
    computed: string;
  }[];
  /** Fiscal years in which the numbers given out and the entries differ in count. */
  numberGaps: { fiscalYear: number; issued: number; entries: number }[];
}

async function unbalancedEntries({
  db,
  org,
}: OrgRecords): Promise<JournalCheck['unbalancedEntries']> {
  const { rows } = await sql<JournalCheck['unbalancedEntries'][number]>`
    select e.id, e.number
    from journal_entries e left join (
      select entry_id, count(*) as lines, sum(debit) as debit, sum(credit) as credit
      from journal_lines where org_id = ${org.id} group by entry_id
    ) l on l.entry_id = e.id
    where e.org_id = ${org.id} and e.status <> 'draft'
      and (l.lines, l.debit, l.credit) is distinct from (e.line_count, e.total, e.total)
    order by e.number limit ${MAX_LISTED}`.execute(db);
  return rows;
}

async function wrongTotals({ db, org }: OrgRecords): Promise<JournalCheck['wrongTotals']> {
  const { rows } = await sql<JournalCheck['wrongTotals'][number]>`
    select t.account_id, a.code, a.name, t.month, t.kept, t.computed,
      ${departmentName('t.departmentId')} as department_name
    from (
      select account_id, department_id, month,
        coalesce(sum(debit - credit) filter (where sign = 1), 0) as kept,
        coalesce(sum(debit - credit) filter (where sign = -1), 0) as computed
      from (
        select account_id, department_id, month, debit, credit, 1 as sign
        from account_totals where org_id = ${org.id}
        union all
        select account_id, department_id, date_trunc('month', date::timestamp)::date,
          sum(debit), sum(credit), -1
        from journal_lines where org_id = ${org.id} group by 1, 2, 3
      ) sides
      group by 1, 2, 3 having sum(sign * debit) <> 0 or sum(sign * credit) <> 0
    ) t
    join accounts a on a.org_id = ${org.id} and a.id = t.account_id
    order by a.code_key, t.month limit ${MAX_LISTED}`.execute(db);
  return rows;
}

type YearCount = JournalCheck['numberGaps'][number] & { lines: number };

async function countsByYear({ db, org }: OrgRecords): Promise<YearCount[]> {
  const { rows } = await sql<YearCount>`
    select fiscal_year, coalesce(last_number, 0) as issued,
      coalesce(entries, 0) as entries, coalesce(lines, 0) as lines
    from (
      select split_part(number, '-', 2)::integer as fiscal_year,
        count(*)::integer as entries, sum(line_count)::integer as lines
      from journal_entries where org_id = ${org.id} and status <> 'draft' group by 1
    ) posted
    full join (
      select fiscal_year, last_number from document_counters
      where org_id = ${org.id} and prefix = ${ENTRY_PREFIX}
    ) counters using (fiscal_year)
    order by fiscal_year`.execute(db);
  return rows;
}

/** Recomputes from the posted lines everything that the books keep. */
export async function checkJournal(ctx: OrgRecords): Promise<JournalCheck> {
  const [years, unbalanced, wrong] = await Promise.all([
    countsByYear(ctx),
    unbalancedEntries(ctx),
    wrongTotals(ctx),
  ]);
  return {
    entries: years.reduce((count, year) => count + year.entries, 0),
    lines: years.reduce((count, year) => count + year.lines, 0),
    unbalancedEntries: unbalanced,
    wrongTotals: wrong,
    numberGaps: years.filter(({ issued, entries }) => issued !== entries),
  };
}
