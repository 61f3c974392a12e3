import { decimal, sum } from '@stewardry/contract';
import { AGES, type AgedBalance, type AgedPayables } from '@stewardry/contract/payables';
import { sql } from 'kysely';
import { getSupplier } from '#modules/suppliers';
import type { OrgContext } from '#platform';
import { openBills } from './bills';

export interface PayablesCounts {
  /** The balance of the payables account. */
  owed: string;
  /** How many orders are past their due date. */
  overdue: number;
}

function balancesBySupplier(ctx: OrgContext, supplierId?: string): Promise<AgedPayables['rows']> {
  return ctx.db
    .selectFrom(openBills(ctx).as('b'))
    .select(['supplierId', 'supplierName', sql<string>`sum(owed)`.as('balance')])
    .select(
      AGES.map((age) =>
        sql<string>`coalesce(sum(owed) filter (where age = ${sql.lit(age)}), 0)`.as(age),
      ),
    )
    .where((eb) => eb.and({ supplierId }))
    .groupBy(['supplierId', 'supplierName'])
    .orderBy('balance', 'desc')
    .orderBy('supplierName')
    .execute();
}

function addUp(rows: readonly AgedBalance[]): AgedBalance {
  const columns = [...AGES, 'balance'] as const;
  const totals = columns.map((column) => [column, sum(rows.map((row) => row[column])).toFixed()]);
  return Object.fromEntries(totals) as AgedBalance;
}

async function payablesAccount({
  db,
  org,
}: OrgContext): Promise<Pick<AgedPayables, 'accountId' | 'accountBalance'>> {
  const { rows } = await sql<{ accountId: string | null; accountBalance: string }>`
    select s.payables_account_id as account_id, (
      select coalesce(sum(t.credit - t.debit), 0) from account_totals t
      where t.org_id = s.org_id and t.account_id = s.payables_account_id
    ) as account_balance
    from books_settings s where s.org_id = ${org.id}`.execute(db);
  return rows[0] ?? { accountId: null, accountBalance: '0' };
}

export async function agedPayables(ctx: OrgContext): Promise<AgedPayables> {
  const [rows, account] = await Promise.all([balancesBySupplier(ctx), payablesAccount(ctx)]);
  const totals = addUp(rows);
  const unassigned = decimal(account.accountBalance).minus(totals.balance).toFixed();
  return { asOf: ctx.today, rows, totals, unassigned, ...account };
}

export async function supplierBalance(ctx: OrgContext, id: string): Promise<AgedBalance> {
  const [, rows] = await Promise.all([getSupplier(ctx, id), balancesBySupplier(ctx, id)]);
  return addUp(rows);
}

export async function payablesCounts(ctx: OrgContext): Promise<PayablesCounts> {
  const [{ accountBalance }, { overdue }] = await Promise.all([
    payablesAccount(ctx),
    ctx.db
      .selectFrom(openBills(ctx).as('b'))
      .select(sql<number>`count(*)::integer`.as('overdue'))
      .where('age', 'not in', ['notDue', 'credit'])
      .executeTakeFirstOrThrow(),
  ]);
  return { owed: accountBalance, overdue };
}
