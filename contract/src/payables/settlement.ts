import * as z from 'zod';
import { reversalInput } from '../books';
import { endpoint, field, out, problem } from '../core';
import { PAYMENT_KINDS } from './rules';

export const invoiceInput = z
  .object({
    number: field.text(60),
    date: field.day,
    /** By the supplier's terms, if left out. */
    dueDate: field.optional(field.day),
    amount: field.money(),
  })
  .refine(
    ({ date, dueDate }) => !dueDate || dueDate >= date,
    problem('payables.dueBeforeDate', { path: ['dueDate'] }),
  );
export type InvoiceInput = z.output<typeof invoiceInput>;

export const paymentInput = z.object({
  amount: field.money(),
  /** The bank or cash account. */
  accountId: field.id,
  /** Today, if left out. */
  date: field.day.optional(),
  reference: field.optional(field.text(100)),
});
export type PaymentInput = z.output<typeof paymentInput>;

const recorded = z.object({
  id: out.id,
  orderId: out.id,
  date: out.day,
  amount: out.money,
  recordedByName: z.string(),
  voidedOn: out.day.nullable(),
});

export const invoice = recorded.extend({
  number: z.string(),
  dueDate: out.day,
  /** Above 0 where the supplier charged more than the goods had been posted at. */
  difference: out.money,
  entryId: out.id.nullable(),
  entryNumber: z.string().nullable(),
});
export type Invoice = z.output<typeof invoice>;

export const payment = recorded.extend({
  kind: z.enum(PAYMENT_KINDS),
  accountId: out.id,
  accountLabel: z.string(),
  reference: z.string().nullable(),
  entryId: out.id,
  entryNumber: z.string(),
});
export type Payment = z.output<typeof payment>;

export const settlement = z.object({
  ordered: out.money,
  /** As posted, less returns. */
  received: out.money,
  invoiced: out.money.nullable(),
  /** Less refunds. */
  paid: out.money,
  /** Below 0 for a credit. */
  owed: out.money,
  /** The invoice's, or else by the supplier's terms from the day of posting. */
  dueDate: out.day.nullable(),
  paymentTermsDays: z.int(),
  /** The account of the institution's latest payment, to start the next one with. */
  usualAccountId: out.id.nullable(),
  invoices: z.array(invoice),
  payments: z.array(payment),
});
export type Settlement = z.output<typeof settlement>;

export const settlementApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/orders/:id/settlement',
    access: 'suppliers.read',
    summary: "Read an order's invoices and payments, beside what was ordered and received",
    reply: settlement,
  }),
  recordInvoice: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/orders/:id/invoices',
    access: 'payables.keep',
    summary: "Record the supplier's invoice, and post any difference",
    body: invoiceInput,
    reply: invoice,
    status: 201,
  }),
  recordPayment: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/orders/:id/payments',
    access: 'payables.keep',
    summary: 'Record a payment to the supplier, in part or in full',
    body: paymentInput,
    reply: payment,
    status: 201,
  }),
  recordRefund: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/orders/:id/refunds',
    access: 'payables.keep',
    summary: 'Record a refund from the supplier',
    body: paymentInput,
    reply: payment,
    status: 201,
  }),
  voidInvoice: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/invoices/:id/void',
    access: 'payables.keep',
    summary: 'Void an invoice, and reverse its difference',
    body: reversalInput,
    reply: invoice,
  }),
  voidPayment: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/payments/:id/void',
    access: 'payables.keep',
    summary: 'Void a payment or a refund by reversing its entry',
    body: reversalInput,
    reply: payment,
  }),
};
