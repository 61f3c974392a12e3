import { decimal } from '@stewardry/contract';
import type { PeriodQuery } from '@stewardry/contract/books';
import {
  MAX_STATEMENT_LINES,
  type StatementLine,
  type SupplierStatement,
} from '@stewardry/contract/payables';
import { sql } from 'kysely';
import { getSupplier } from '#modules/suppliers';
import { invalid, type OrgContext } from '#platform';

async function balanceBefore(
  { db, org }: OrgContext,
  supplierId: string,
  day: string,
): Promise<string> {
  const { balance } = await db
    .selectFrom('journalLines')
    .select(sql<string>`coalesce(sum(credit - debit), 0)`.as('balance'))
    .where('orgId', '=', org.id)
    .where('supplierId', '=', supplierId)
    .where('date', '<', day)
    .executeTakeFirstOrThrow();
  return balance;
}

async function postingsIn(
  { db, org }: OrgContext,
  supplierId: string,
  { from, to }: PeriodQuery,
): Promise<Omit<StatementLine, 'balance'>[]> {
  // A reversal names the entry that it undoes, and only that one names the order.
  const { rows } = await sql<Omit<StatementLine, 'balance'>>`
    select l.entry_id, l.entry_number, l.date, l.credit - l.debit as amount,
      origin.source_kind as kind, l.origin_id <> l.entry_id as reversal,
      origin.source_id as order_id, origin.source_number as order_number, (
        select i.number from supplier_invoices i
        where i.org_id = l.org_id and i.order_id = origin.source_id
          and case when origin.source_kind = 'invoice_difference' then i.entry_id = origin.id
            else i.voided_on is null end
      ) as invoice_number
    from (
      select l.*, e.number as entry_number,
        case when e.source_type = 'reversal' then e.source_id else e.id end as origin_id
      from journal_lines l join journal_entries e on e.org_id = l.org_id and e.id = l.entry_id
      where l.org_id = ${org.id} and l.supplier_id = ${supplierId}
        and l.date between ${from ?? '-infinity'} and ${to ?? 'infinity'}
      order by l.date, l.posting_order limit ${sql.lit(MAX_STATEMENT_LINES + 1)}
    ) l
    join journal_entries origin on origin.org_id = l.org_id and origin.id = l.origin_id
    order by l.date, l.posting_order`.execute(db);
  return rows;
}

export async function supplierStatement(
  ctx: OrgContext,
  id: string,
  { from = null, to = null }: PeriodQuery,
): Promise<SupplierStatement> {
  const [supplier, opening, postings] = await Promise.all([
    getSupplier(ctx, id),
    from ? balanceBefore(ctx, id, from) : '0',
    postingsIn(ctx, id, { from, to }),
  ]);
  if (postings.length > MAX_STATEMENT_LINES) {
    throw invalid('from', 'payables.statement.tooLong', { limit: MAX_STATEMENT_LINES });
  }
  let balance = decimal(opening);
  const lines = postings.map((posting) => {
    balance = balance.plus(posting.amount);
    return { ...posting, balance: balance.toFixed() };
  });
  return { supplierName: supplier.name, from, to, opening, lines, closing: balance.toFixed() };
}
