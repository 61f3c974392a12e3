import { sql } from 'kysely';
import type { OrgRecords } from '#platform';

const MAX_LISTED = 100;

export type WrongOwed = Record<'number' | 'kept' | 'computed', string>;

/** The orders whose kept amount owed isn't the sum of their lines on the payables account. */
export async function checkPayables({ db, org }: OrgRecords): Promise<WrongOwed[]> {
  const { rows } = await sql<WrongOwed>`
    select o.number, o.owed as kept, coalesce(posted.owed, 0) as computed
    from purchase_orders o
    left join (
      select e.source_id, sum(l.credit - l.debit) as owed
      from journal_lines l
      join journal_entries e on e.org_id = l.org_id and e.id = l.entry_id
      where l.org_id = ${org.id} and l.supplier_id is not null
        and e.source_type = 'purchase' and e.status = 'posted'
      group by e.source_id
    ) posted on posted.source_id = o.id
    where o.org_id = ${org.id} and o.owed <> coalesce(posted.owed, 0)
    order by o.id limit ${MAX_LISTED}`.execute(db);
  return rows;
}
