import { decimal, field, problem, typedOrZero, type Day } from '@stewardry/contract';
import {
  consignableQty,
  receiptInput,
  returnInput,
  type OrderLine,
  type ConsignmentKind,
} from '@stewardry/contract/purchases';
import * as z from 'zod';

export interface ConsignmentValues {
  date: Day | null;
  deliveryNote: string;
  reason: string;
  warehouseId: string | null;
  /** One for each offered line. Blank or 0 leaves that line out. */
  quantities: (string | null)[];
}

const INPUTS = { receipt: receiptInput, return: returnInput };

export function consignmentBody(lines: readonly OrderLine[], values: ConsignmentValues): object {
  const stated = lines.map(({ id }, index) => ({ lineId: id, qty: values.quantities[index] }));
  return { ...values, lines: stated.filter(({ qty }) => typedOrZero(qty).gt(0)) };
}

/** Checks the quantities in their places on screen, which the body's shorter `lines` doesn't keep. */
export function consignmentSchema(kind: ConsignmentKind, lines: readonly OrderLine[]): z.ZodType {
  const quantities = z
    .array(field.optional(field.quantity('nonNegative')))
    .superRefine((stated, ctx) => {
      if (stated.every((qty) => !qty || decimal(qty).eq(0)))
        ctx.addIssue(problem('purchases.noQuantity'));
      lines.forEach((line, index) => {
        const limit = consignableQty(kind, line);
        if (limit.gte(stated[index] ?? 0)) return;
        const params = { name: line.itemName, limit: limit.toFixed() };
        ctx.addIssue(problem(`purchases.tooMuch.${kind}`, { path: [index], params }));
      });
    });
  return z.object({ ...INPUTS[kind].shape, lines: z.unknown(), quantities });
}
