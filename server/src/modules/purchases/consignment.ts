// What a delivery and a return have in common: checked lines, a numbered record, and movements.
import { sum, type Day } from '@stewardry/contract';
import {
  consignableQty,
  consignedValue,
  type ConsignmentKind,
  type ReceiptInput,
} from '@stewardry/contract/purchases';
import { sql } from 'kysely';
import { requireOpenDay } from '#modules/books';
import { logActivity, takeNumber } from '#modules/institution';
import { recordMovements } from '#modules/stock';
import { invalid, newId, type OrgContext } from '#platform';
import type { LockedOrder } from './documents';
import type { StoredOrderLine } from './lines';

export interface ConsignedLine {
  line: StoredOrderLine;
  qty: string;
  value: string;
}

interface Consignment {
  kind: ConsignmentKind;
  date: Day;
  warehouseId: string;
  deliveryNote?: string | null;
  reason?: string | null;
  lines: readonly ConsignedLine[];
}

const KINDS = {
  receipt: { prefix: 'GR', movement: 'receive', sign: 1 },
  return: { prefix: 'RT', movement: 'issue', sign: -1 },
} as const;

export async function requireConsignmentDay(ctx: OrgContext, date: Day): Promise<void> {
  if (date > ctx.today) throw invalid('date', 'purchases.futureDate');
  await requireOpenDay(ctx, 'date', date);
}

/** Pairs each stated quantity with its order line, and values it. One bad line refuses them all. */
export function matchLines(
  { org }: OrgContext,
  kind: ConsignmentKind,
  orderLines: readonly StoredOrderLine[],
  stated: ReceiptInput['lines'],
): ConsignedLine[] {
  return stated.map(({ lineId, qty }, index) => {
    const line = orderLines.find(({ id }) => id === lineId);
    if (!line) throw invalid(`lines.${index}.lineId`, 'purchases.notOnOrder');
    if (stated.findIndex((other) => other.lineId === lineId) < index) {
      throw invalid(`lines.${index}.lineId`, 'purchases.lineTwice');
    }
    const limit = consignableQty(kind, line);
    if (limit.lt(qty)) {
      const params = { name: line.itemName, limit: limit.toFixed() };
      throw invalid(`lines.${index}.qty`, `purchases.tooMuch.${kind}`, params);
    }
    const value = consignedValue(kind, line, qty, org.minorUnit);
    return { line, qty, value: value.toFixed() };
  });
}

/** Whether these lines take all that was left to receive, or to return. */
export function takesAll(
  kind: ConsignmentKind,
  orderLines: readonly StoredOrderLine[],
  lines: readonly ConsignedLine[],
): boolean {
  return sum(lines.map(({ qty }) => qty)).eq(
    sum(orderLines.map((line) => consignableQty(kind, line))),
  );
}

/** Writes the record, counts it on the order's lines, and moves the stock. */
export async function recordConsignment(
  ctx: OrgContext,
  order: LockedOrder,
  { kind, date, warehouseId, deliveryNote = null, reason = null, lines }: Consignment,
): Promise<{ id: string; value: string }> {
  const { db, org, member, now } = ctx;
  const { prefix, movement, sign } = KINDS[kind];
  const id = newId();
  const number = await takeNumber(ctx, prefix, date);
  const value = sum(lines.map((line) => line.value)).toFixed();
  const afterPosting = order.postedOn !== null;
  const counted = afterPosting
    ? sql`returned_qty = l.returned_qty + c.qty`
    : sql`received_qty = l.received_qty + ${sql.lit(sign)} * c.qty`;
  const record = sql`
    with header as (
      insert into receipts (org_id, id, order_id, kind, number, date, delivery_note, reason,
        warehouse_id, value, after_posting, recorded_by, recorded_at)
      values (${org.id}, ${id}, ${order.id}, ${kind}, ${number}, ${date}, ${deliveryNote},
        ${reason}, ${warehouseId}, ${value}, ${afterPosting}, ${member.id}, ${now})
    ), consigned as (
      insert into receipt_lines (org_id, receipt_id, line_id, qty, value)
      select ${org.id}, ${id}, * from unnest(
        ${lines.map(({ line }) => line.id)}::uuid[],
        ${lines.map(({ qty }) => qty)}::numeric[],
        ${lines.map((line) => line.value)}::numeric[])
      returning line_id, qty
    )
    update order_lines l set ${counted} from consigned c
    where l.org_id = ${org.id} and l.order_id = ${order.id} and l.id = c.line_id`;
  const reference = { refId: id, refType: kind, refNumber: number };
  const movements = lines
    .filter(({ line }) => !line.service)
    .map(({ line, qty }) => ({
      kind: movement,
      itemId: line.itemId,
      warehouseId,
      qty,
      reason,
      ...reference,
    }));
  await Promise.all([
    record.execute(db),
    logActivity(ctx, `purchases.log.${kind}`, {
      params: { number, order: order.number, value },
      link: `/receipts/${id}`,
      after: { date, value },
    }),
    recordMovements(ctx, movements),
  ]);
  return { id, value };
}
