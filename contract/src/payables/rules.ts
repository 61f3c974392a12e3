import { decimal, sum, type Decimal, type DecimalLike } from '../core';

export const PAYMENT_KINDS = ['payment', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

/** Where an open amount stands. `credit` is what a supplier owes back. */
export const AGES = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90', 'credit'] as const;
export type Age = (typeof AGES)[number];

/** The most days past its due date for each age but the oldest. */
export const AGE_LIMITS = { notDue: 0, upTo30: 30, upTo60: 60, upTo90: 90 } as const;

export function overdueOf({ upTo30, upTo60, upTo90, over90 }: Record<Age, string>): Decimal {
  return sum([upTo30, upTo60, upTo90, over90]);
}

interface Paid {
  kind: PaymentKind;
  amount: string;
  voidedOn?: string | null;
}

/** The money that left the bank: below 0 for a refund. */
export function outflowOf({ kind, amount }: Paid): Decimal {
  return kind === 'payment' ? decimal(amount) : decimal(amount).neg();
}

export function netPaid(payments: readonly Paid[]): Decimal {
  return sum(payments.filter(({ voidedOn }) => !voidedOn).map(outflowOf));
}

/** The largest payment or refund that an order takes. No more comes back than was paid. */
export function mostAllowed(kind: PaymentKind, owed: DecimalLike, paid: DecimalLike): Decimal {
  const open = kind === 'payment' ? decimal(owed) : decimal(owed).neg();
  if (open.lte(0)) return decimal(0);
  return kind === 'refund' && open.gt(paid) ? decimal(paid) : open;
}

/** Invoices, payments and refunds go on a posted order, unless its receipt entry is reversed. */
export function isPayable(order: {
  postedOn: string | null;
  postingReversed: boolean;
  entryId: string | null;
}): boolean {
  return order.postedOn !== null && (order.entryId !== null || !order.postingReversed);
}
