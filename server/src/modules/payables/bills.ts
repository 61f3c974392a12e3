import { plusDays, type Page } from '@stewardry/contract';
import { AGE_LIMITS, type Bill, type BillQuery } from '@stewardry/contract/payables';
import { USUAL_PAYMENT_TERMS_DAYS } from '@stewardry/contract/suppliers';
import { sql, type RawBuilder } from 'kysely';
import { fetchPage, matches, type OrgContext } from '#platform';

/** For a query that has `suppliers as s`. */
export const PAYMENT_TERMS = sql<number>`
  coalesce(s.payment_terms_days, ${sql.lit(USUAL_PAYMENT_TERMS_DAYS)})`;

/** A subquery of the orders that aren't settled, each with its due date and age. */
export function openBills({ org, today }: OrgContext): RawBuilder<Bill> {
  const ages = Object.entries(AGE_LIMITS).map(
    ([age, days]) => sql`when due_date >= ${plusDays(today, -days)} then ${sql.lit(age)}`,
  );
  return sql`(
    select *, case when owed < 0 then 'credit' ${sql.join(ages, sql` `)} else 'over90' end as age
    from (
      select o.id, o.number, o.supplier_id, s.name as supplier_name, i.number as invoice_number,
        coalesce(i.due_date, o.posted_on + ${PAYMENT_TERMS}) as due_date, o.owed
      from purchase_orders o
      join suppliers s on s.org_id = o.org_id and s.id = o.supplier_id
      left join supplier_invoices i
        on i.org_id = o.org_id and i.order_id = o.id and i.voided_on is null
      where o.org_id = ${org.id} and o.owed <> 0
    ) dated)`;
}

export function listBills(ctx: OrgContext, query: BillQuery): Promise<Page<Bill>> {
  const { supplierId, age, q } = query;
  const bills = ctx.db
    .selectFrom(openBills(ctx).as('b'))
    .selectAll()
    .where((eb) => eb.and({ supplierId, age }))
    .where(matches(sql`lower(concat_ws(' ', number, invoice_number, supplier_name))`, q));
  return fetchPage(bills, query, {
    direction: 'asc',
    keys: [
      ['dueDate', 'date'],
      ['id', 'uuid'],
    ],
  });
}
