import * as z from 'zod';
import { field, out } from '../core';

export const MAX_PURCHASE_LINES = 500;

export function linesOf<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line).min(1).max(MAX_PURCHASE_LINES);
}

export const noteInput = z.object({ note: field.optional(field.text(500)) });
export type NoteInput = z.output<typeof noteInput>;

/** With the `version` that the approver read, a document that has changed since is refused. */
export const approvalInput = noteInput.extend({ version: field.version.optional() });
export type ApprovalInput = z.output<typeof approvalInput>;

/** The item of a line, as the line shows it. */
export const lineItem = z.object({
  itemId: out.id,
  itemName: z.string(),
  sku: z.string(),
  unit: z.string(),
  service: z.boolean(),
});

export const purchaseEvent = z.object({
  id: out.id,
  kind: z.enum([
    'drafted',
    'submitted',
    'withdrawn',
    'approved',
    'auto_approved',
    'self_approved',
    'rejected',
    'order_drafted',
    'order_submitted',
    'order_withdrawn',
    'order_approved',
    'order_rejected',
    'sent',
    'partly_received',
    'received',
    'returned',
    'cancelled',
    'closed_short',
  ]),
  byName: z.string(),
  note: z.string().nullable(),
  at: out.instant,
});
export type PurchaseEvent = z.output<typeof purchaseEvent>;

/** One document of a purchase's paper trail. */
export const trailDocument = z.object({
  type: z.enum(['request', 'order', 'receipt', 'return', 'entry']),
  id: out.id,
  number: z.string(),
  date: out.day,
  amount: out.money,
  /** An entry's `sourceKind`. */
  entryKind: z.enum(['receipt', 'return', 'invoice_difference', 'payment', 'refund']).nullable(),
  reversed: z.boolean(),
  mayOpen: z.boolean(),
});
export type TrailDocument = z.output<typeof trailDocument>;

/** What a request's or an order's own page shows besides its summary. */
export const purchaseProgress = z.object({
  /** The names of those asked to decide, while it awaits approval. */
  waitingFor: z.array(z.string()),
  mayDecide: z.boolean(),
  timeline: z.array(purchaseEvent),
  trail: z.array(trailDocument),
});
