import {
  allows,
  decimal,
  lineValue,
  type Decimal,
  type DecimalLike,
  type Transitions,
} from '../core';

export const REQUEST_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'ordered'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type RequestAction = 'edit' | 'submit' | 'withdraw' | 'approve' | 'reject' | 'order';

export const REQUEST_TRANSITIONS: Transitions<RequestStatus, RequestAction> = {
  edit: ['draft'],
  submit: ['draft'],
  withdraw: ['submitted'],
  approve: ['submitted'],
  reject: ['submitted', 'approved'],
  order: ['approved'],
};

export const ORDER_STATUSES = [
  'draft',
  'sent',
  'partially_received',
  'received',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Where an order stands: its status, with the marks that change what may be done next. */
export type OrderStage = OrderStatus | 'awaiting_approval' | 'closed_short' | 'posting_reversed';
export type OrderAction =
  'edit' | 'send' | 'decide' | 'mail' | 'receive' | 'return' | 'cancel' | 'postAgain';

export const ORDER_TRANSITIONS: Transitions<OrderStage, OrderAction> = {
  edit: ['draft', 'awaiting_approval'],
  send: ['draft'],
  decide: ['awaiting_approval'],
  mail: ['sent', 'partially_received'],
  receive: ['sent', 'partially_received'],
  return: ['partially_received', 'received', 'closed_short', 'posting_reversed'],
  cancel: ['draft', 'awaiting_approval', 'sent', 'partially_received'],
  postAgain: ['posting_reversed'],
};

export interface OrderState {
  status: OrderStatus;
  awaitingApproval: boolean;
  postedOn: string | null;
  postingReversed: boolean;
}

export function orderStage(order: OrderState): OrderStage {
  if (order.awaitingApproval) return 'awaiting_approval';
  if (order.postingReversed) return 'posting_reversed';
  return order.status === 'cancelled' && order.postedOn ? 'closed_short' : order.status;
}

export function orderAllows(order: OrderState, action: OrderAction): boolean {
  return allows(ORDER_TRANSITIONS, orderStage(order), action);
}

/** `estimate` is the approved estimate of the order's request, if it has one. */
export function orderNeedsApproval(
  total: DecimalLike,
  estimate: DecimalLike | null,
  threshold: DecimalLike,
): boolean {
  return decimal(total).gt(threshold) && decimal(total).gt(estimate ?? 0);
}

interface LineProgress {
  qty: string;
  unitPrice: string;
  receivedQty: string;
  returnedQty: string;
}

export function outstandingQty(line: LineProgress): Decimal {
  return decimal(line.qty).minus(line.receivedQty);
}

/** Received and not sent back. */
export function keptQty(line: LineProgress): Decimal {
  return decimal(line.receivedQty).minus(line.returnedQty);
}

/** What keeping `change` more, or less, is worth. Valued cumulatively, so that no cent strays. */
export function valueOfChange(line: LineProgress, change: DecimalLike, minorUnit: number): Decimal {
  const kept = keptQty(line);
  const before = lineValue(kept, line.unitPrice, minorUnit);
  return lineValue(kept.plus(change), line.unitPrice, minorUnit).minus(before).abs();
}
