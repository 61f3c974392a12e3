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

interface PillProps {
  /** Without its icon, for a list. */
  plain?: boolean;
}

export function StandingPill({ standing, plain }: PillProps & { standing: Standing }): ReactNode {
  const { t } = useTranslation('purchases');
  const { tone, icon }: StatusLook = LOOKS[standing];
  return <StatusPill label={t(`status.${standing}`)} tone={tone} icon={plain ? undefined : icon} />;
}

export function RequestPill({
  request,
  plain,
}: PillProps & { request: RequestSummary & { mayDecide?: boolean } }): ReactNode {
  const { status, orderStatus, mayDecide } = request;
  const own = status === 'submitted' && mayDecide ? 'waiting_for_you' : status;
  return <StandingPill plain={plain} standing={orderStatus ? BY_ORDER[orderStatus] : own} />;
}

export function OrderPill({
  order,
  plain,
}: PillProps & { order: OrderSummary & { mayDecide?: boolean } }): ReactNode {
  const stage = order.mayDecide ? 'waiting_for_you' : orderStage(order);
  return <StandingPill plain={plain} standing={order.overdue ? 'overdue' : stage} />;
}
