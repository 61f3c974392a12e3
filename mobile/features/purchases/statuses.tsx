import {
  orderStage,
  type OrderStage,
  type OrderStatus,
  type OrderSummary,
  type RequestSummary,
} from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusLook } from '@/components';

const WAITING = { tone: 'warning', icon: 'time-outline' } as const;

const LOOKS = {
  draft: { tone: 'neutral' },
  submitted: WAITING,
  awaiting_approval: WAITING,
  waiting_for_you: WAITING,
  approved: { tone: 'good', icon: 'checkmark' },
  rejected: { tone: 'bad', icon: 'close' },
  ordered: { tone: 'neutral', icon: 'cart-outline' },
  sent: { tone: 'neutral' },
  overdue: { tone: 'bad', icon: 'alert-circle' },
  partially_received: WAITING,
  received: { tone: 'good' },
  cancelled: { tone: 'neutral' },
  closed_short: { tone: 'neutral' },
  posting_reversed: { tone: 'bad' },
} as const satisfies Record<string, StatusLook> & Record<OrderStage, StatusLook>;
type Standing = keyof typeof LOOKS;

// A request keeps a cancelled order only where that was closed short.
const BY_ORDER: Record<OrderStatus, Standing> = {
  draft: 'ordered',
  sent: 'ordered',
  partially_received: 'partially_received',
  received: 'received',
  cancelled: 'closed_short',
};

export function StandingPill({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation('purchases');
  return <StatusPill label={t(`status.${standing}`)} {...LOOKS[standing]} />;
}

export function RequestPill({
  request,
}: {
  request: RequestSummary & { mayDecide?: boolean };
}): ReactNode {
  const { status, orderStatus, mayDecide } = request;
  if (status === 'submitted' && mayDecide) return <StandingPill standing="waiting_for_you" />;
  return <StandingPill standing={orderStatus ? BY_ORDER[orderStatus] : status} />;
}

export function OrderPill({ order }: { order: OrderSummary & { mayDecide?: boolean } }): ReactNode {
  if (order.mayDecide) return <StandingPill standing="waiting_for_you" />;
  return <StandingPill standing={order.overdue ? 'overdue' : orderStage(order)} />;
}
