import { lineValue, sum } from '@stewardry/contract';
import type { OrderFields, RequestInput } from '@stewardry/contract/purchases';
import type { Selectable } from 'kysely';
import { newId, type OrgContext, type Tables } from '#platform';

type RequestLines = RequestInput['lines'];
type OrderLines = OrderFields['lines'];
export type StoredOrderLine = Selectable<Tables.OrderLines> & {
  itemName: string;
  service: boolean;
};

function valueOf({ org }: OrgContext, line: RequestLines[number] | OrderLines[number]): string {
  const price = 'unitPrice' in line ? line.unitPrice : line.estUnitCost;
  return lineValue(line.qty, price, org.minorUnit).toFixed();
}

export function totalOf(ctx: OrgContext, lines: RequestLines | OrderLines): string {
  return sum(lines.map((line) => valueOf(ctx, line))).toFixed();
}

export function readRequestLines(
  { db, org }: OrgContext,
  requestId: string,
): Promise<RequestLines> {
  return db
    .selectFrom('requestLines')
    .select(['itemId', 'qty', 'estUnitCost'])
    .where('orgId', '=', org.id)
    .where('requestId', '=', requestId)
    .orderBy('position')
    .execute();
}

export async function writeRequestLines(
  ctx: OrgContext,
  requestId: string,
  lines: RequestLines,
): Promise<void> {
  const key = { orgId: ctx.org.id, requestId };
  const rows = lines.map((line, position) => ({
    ...key,
    ...line,
    position,
    value: valueOf(ctx, line),
  }));
  await ctx.db
    .deleteFrom('requestLines')
    .where((eb) => eb.and(key))
    .execute();
  await ctx.db.insertInto('requestLines').values(rows).execute();
}

export function readOrderLines(
  { db, org }: OrgContext,
  orderId: string,
): Promise<StoredOrderLine[]> {
  return db
    .selectFrom('orderLines as l')
    .innerJoin('items as i', (join) =>
      join.onRef('i.orgId', '=', 'l.orgId').onRef('i.id', '=', 'l.itemId'),
    )
    .selectAll('l')
    .select(['i.name as itemName', 'i.service'])
    .where('l.orgId', '=', org.id)
    .where('l.orderId', '=', orderId)
    .orderBy('l.position')
    .execute();
}

export async function writeOrderLines(
  ctx: OrgContext,
  orderId: string,
  lines: OrderLines,
): Promise<void> {
  const key = { orgId: ctx.org.id, orderId };
  const rows = lines.map((line, position) => ({
    ...key,
    ...line,
    id: newId(),
    position,
    value: valueOf(ctx, line),
  }));
  await ctx.db
    .deleteFrom('orderLines')
    .where((eb) => eb.and(key))
    .execute();
  await ctx.db.insertInto('orderLines').values(rows).execute();
}
