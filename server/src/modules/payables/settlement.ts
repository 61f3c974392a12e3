import { netPaid, type Invoice, type Payment, type Settlement } from '@stewardry/contract/payables';
import { sql } from 'kysely';
import { memberName } from '#modules/institution';
import { notFound, type OrgContext } from '#platform';
import { openBills, PAYMENT_TERMS } from './bills';

type LookUpBy = 'id' | 'orderId' | 'entryId';

const SHARED_COLUMNS = [
  'd.id',
  'd.orderId',
  'd.date',
  'd.amount',
  'd.voidedOn',
  'd.entryId',
  memberName('d.recordedBy').as('recordedByName'),
  sql<string>`(
    select e.number from journal_entries e where e.org_id = d.org_id and e.id = d.entry_id
  )`.as('entryNumber'),
] as const;

export function findInvoices(
  { db, org }: OrgContext,
  by: LookUpBy,
  id: string,
): Promise<Invoice[]> {
  return db
    .selectFrom('supplierInvoices as d')
    .select([...SHARED_COLUMNS, 'd.number', 'd.dueDate', 'd.difference'])
    .where('d.orgId', '=', org.id)
    .where(`d.${by}`, '=', id)
    .orderBy('d.id')
    .execute();
}

export function findPayments(
  { db, org }: OrgContext,
  by: LookUpBy,
  id: string,
): Promise<Payment[]> {
  return db
    .selectFrom('supplierPayments as d')
    .innerJoin('accounts as a', (join) =>
      join.onRef('a.orgId', '=', 'd.orgId').onRef('a.id', '=', 'd.accountId'),
    )
    .select([...SHARED_COLUMNS, 'd.kind', 'd.accountId', 'd.reference'])
    .select(sql<string>`a.code || ' ' || a.name`.as('accountLabel'))
    .where('d.orgId', '=', org.id)
    .where(`d.${by}`, '=', id)
    .orderBy('d.date')
    .orderBy('d.id')
    .execute();
}

export async function getInvoice(ctx: OrgContext, id: string): Promise<Invoice> {
  const [invoice] = await findInvoices(ctx, 'id', id);
  if (!invoice) throw notFound();
  return invoice;
}

export async function getPayment(ctx: OrgContext, id: string): Promise<Payment> {
  const [payment] = await findPayments(ctx, 'id', id);
  if (!payment) throw notFound();
  return payment;
}

export function stands({ voidedOn }: Invoice | Payment): boolean {
  return voidedOn === null;
}

export async function getSettlement(ctx: OrgContext, orderId: string): Promise<Settlement> {
  const [{ rows }, invoices, payments] = await Promise.all([
    sql<Omit<Settlement, 'invoiced' | 'paid' | 'invoices' | 'payments'>>`
      select o.total as ordered, o.posted_amount as received, o.owed,
        ${PAYMENT_TERMS} as payment_terms_days,
        (select b.due_date from ${openBills(ctx)} b where b.id = ${orderId}) as due_date,
        (select a.id from accounts a where a.org_id = o.org_id and not a.archived and a.id = (
          select p.account_id from supplier_payments p where p.org_id = o.org_id
          order by p.id desc limit 1)) as usual_account_id
      from purchase_orders o
      join suppliers s on s.org_id = o.org_id and s.id = o.supplier_id
      where o.org_id = ${ctx.org.id} and o.id = ${orderId}`.execute(ctx.db),
    findInvoices(ctx, 'orderId', orderId),
    findPayments(ctx, 'orderId', orderId),
  ]);
  if (!rows[0]) throw notFound();
  const invoiced = invoices.find(stands)?.amount ?? null;
  return { ...rows[0], invoiced, paid: netPaid(payments).toFixed(), invoices, payments };
}
