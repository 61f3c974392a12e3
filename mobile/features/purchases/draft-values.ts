import type { OrderLine, RequestLine } from '@stewardry/contract/purchases';

/** What a line's price is called: a request estimates it, and an order states it. */
export type PriceField = 'estUnitCost' | 'unitPrice';

export interface DraftLine extends Partial<Record<PriceField, string | null>> {
  itemId: string | null;
  qty: string | null;
  /** What the line shows of its item. It isn't sent. */
  item: { name: string; unit: string; onHand: string | null } | null;
}

/** The values of the request form and of the order form, which share their lines. */
export interface DraftValues {
  departmentId: string | null;
  expenseAccountId: string | null;
  lines: DraftLine[];
  purpose?: string;
  neededBy?: string | null;
  submit?: boolean;
  requestId?: string;
  supplierId?: string | null;
  warehouseId?: string | null;
  dueDate?: string | null;
  note?: string;
}

export function blankLine(priceField: PriceField): DraftLine {
  return { itemId: null, qty: null, [priceField]: null, item: null };
}

function draftLine(line: RequestLine | OrderLine, priceField: PriceField): DraftLine {
  const { itemId, qty, itemName, unit, service } = line;
  const [price, onHand] =
    'unitPrice' in line ? [line.unitPrice, null] : [line.estUnitCost, line.onHand];
  return {
    itemId,
    qty,
    [priceField]: price,
    item: { name: itemName, unit, onHand: service ? null : onHand },
  };
}

/** The lines that a form starts with: these, or one blank line. */
export function draftLines(
  lines: readonly (RequestLine | OrderLine)[] | undefined,
  priceField: PriceField,
): DraftLine[] {
  return lines?.map((line) => draftLine(line, priceField)) ?? [blankLine(priceField)];
}

/** Untouched lines at the end aren't sent. The others keep their places, and so their errors. */
export function draftBody({ lines, ...values }: DraftValues): object {
  const lastTouched = lines.map((line) => Object.values(line).some(Boolean)).lastIndexOf(true);
  const sent = lines.slice(0, Math.max(lastTouched, 0) + 1);
  return { ...values, lines: sent.map(({ item, ...line }) => line) };
}
