import {
  allows,
  decimal,
  lineValue,
  type Decimal,
  type DecimalLike,
  type Role,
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

/** Whether a member with this role needs approval to send an order. */
export function orderNeedsApproval(
  { total, estimate }: { total: string; estimate: string | null },
  role: Role,
  threshold: DecimalLike,
): boolean {
  return role !== 'admin' && decimal(total).gt(threshold) && decimal(total).gt(estimate ?? 0);
}

interface LineProgress {
  qty: string;
  unitPrice: string;
  receivedQty: string;
  returnedQty: string;
}

/** Goods travel one of two ways: in as a delivery, or back as a return. */
export const CONSIGNMENT_KINDS = ['receipt', 'return'] as const;
export type ConsignmentKind = (typeof CONSIGNMENT_KINDS)[number];

/** How much of a line can still be received, or returned. */
export function consignableQty(kind: ConsignmentKind, line: LineProgress): Decimal {
  const { qty, receivedQty, returnedQty } = line;
  return kind === 'receipt'
    ? decimal(qty).minus(receivedQty)
    : decimal(receivedQty).minus(returnedQty);
}

/** What receiving or returning `qty` is worth. Valued on the quantity kept, so no cent strays. */
export function consignedValue(
  kind: ConsignmentKind,
  line: LineProgress,
  qty: DecimalLike,
  minorUnit: number,
): Decimal {
  const kept = consignableQty('return', line);
  const worth = (quantity: Decimal): Decimal => lineValue(quantity, line.unitPrice, minorUnit);
  return worth(kind === 'receipt' ? kept.plus(qty) : kept.minus(qty))
    .minus(worth(kept))
    .abs();
}
