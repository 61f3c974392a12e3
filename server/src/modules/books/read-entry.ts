import type { Entry } from '@stewardry/contract/books';
import { sql, type RawBuilder } from 'kysely';
import { departmentName, memberName } from '#modules/institution';
import { notFound, type OrgContext } from '#platform';

const LINE_COLUMNS = sql`org_id, id, entry_id, line_no, account_id, department_id, debit, credit, memo`;
const STORED_LINES = sql`(
  select ${LINE_COLUMNS}, supplier_id from journal_lines
  union all
  select ${LINE_COLUMNS}, null::uuid from journal_draft_lines)`;

/** The select list of a whole entry `e`, whose lines stand in `lines`. */
export function entryColumns(lines: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    e.id, e.org_id, e.number, e.date, e.reference, e.status, e.source_type, e.source_kind,
    e.source_id, e.source_number, e.total, e.version, e.posted_at, e.posted_by,
    ${memberName('e.postedBy')} as posted_by_name, (
      select coalesce(json_agg(json_build_object('id', l.id, 'entryId', l.entry_id,
        'accountId', a.id, 'accountCode', a.code, 'accountName', a.name, 'memo', l.memo,
        'debit', l.debit::text, 'credit', l.credit::text, 'supplierId', l.supplier_id,
        'departmentId', l.department_id, 'departmentName', ${departmentName('l.departmentId')}
      ) order by l.line_no), '[]')
      from ${lines} l join accounts a on a.org_id = l.org_id and a.id = l.account_id
      where l.org_id = e.org_id and l.entry_id = e.id) as lines`;
}

export async function getEntry(
  { db, org }: OrgContext,
  id: string,
  { lock = false } = {},
): Promise<Entry> {
  const wanted = sql`e.org_id = ${org.id} and e.id = ${id}`;
  // The lock comes first, so that the entry is read as its last writer left it.
  const [, { rows }] = await Promise.all([
    lock && sql`select from journal_entries e where ${wanted} for no key update`.execute(db),
    sql<Entry>`
      select ${entryColumns(STORED_LINES)},
        reversal.id as reversal_id, reversal.number as reversal_number
      from journal_entries e
      left join journal_entries reversal on reversal.org_id = e.org_id
        and reversal.source_id = e.id and reversal.source_type = 'reversal'
      where ${wanted}`.execute(db),
  ]);
  if (!rows[0]) throw notFound();
  return rows[0];
}
